import type { MethodId } from './methods';
import { roundToDecimals } from './rounding';

export const PRESET_IDS = ['strict', 'standard', 'tolerant'] as const;
export type PresetId = (typeof PRESET_IDS)[number];

/** One method's limits. A `windMinKmh` of 0 means no minimum. */
export interface Limits {
  windMinKmh: number;
  windAmberKmh: number;
  windRedKmh: number;
  gustAmberKmh: number;
  gustRedKmh: number;
  rainAmberMm: number;
  rainRedMm: number;
}

export type LimitsByMethod = Record<MethodId, Limits>;

export interface PresetProfile {
  id: PresetId;
  preset: PresetId;
  limits: LimitsByMethod;
}

export interface CustomProfile {
  id: string;
  preset: 'custom';
  name: string;
  limits: LimitsByMethod;
}

export type Profile = PresetProfile | CustomProfile;

export const CUSTOM_LIMIT_BOUNDS = {
  windKmh: { min: 0, max: 80 },
  gustKmh: { min: 1, max: 120 },
  rainMm: { min: 0.1, max: 20 },
} as const;

const STANDARD_RAIN = { rainAmberMm: 0.2, rainRedMm: 1 };

// prettier-ignore
const STANDARD_LIMITS: LimitsByMethod = {
  drone_spray:   { windMinKmh: 3, windAmberKmh: 15, windRedKmh: 20, gustAmberKmh: 25, gustRedKmh: 30, ...STANDARD_RAIN },
  boom:          { windMinKmh: 3, windAmberKmh: 18, windRedKmh: 22, gustAmberKmh: 28, gustRedKmh: 35, ...STANDARD_RAIN },
  backpack:      { windMinKmh: 2, windAmberKmh: 10, windRedKmh: 15, gustAmberKmh: 22, gustRedKmh: 28, ...STANDARD_RAIN },
  mistblower:    { windMinKmh: 3, windAmberKmh: 10, windRedKmh: 12, gustAmberKmh: 20, gustRedKmh: 25, ...STANDARD_RAIN },
  drone_mapping: { windMinKmh: 0, windAmberKmh: 25, windRedKmh: 35, gustAmberKmh: 35, gustRedKmh: 45, ...STANDARD_RAIN },
};

/** `windMinKmh` is not scaled: a lower minimum would make Strict greener than Standard. */
function scaleUpperLimits(limits: Limits, factor: number): Limits {
  return {
    windMinKmh: limits.windMinKmh,
    windAmberKmh: roundToDecimals(limits.windAmberKmh * factor, 1),
    windRedKmh: roundToDecimals(limits.windRedKmh * factor, 1),
    gustAmberKmh: roundToDecimals(limits.gustAmberKmh * factor, 1),
    gustRedKmh: roundToDecimals(limits.gustRedKmh * factor, 1),
    rainAmberMm: roundToDecimals(limits.rainAmberMm * factor, 2),
    rainRedMm: roundToDecimals(limits.rainRedMm * factor, 2),
  };
}

function createPresetProfile(preset: PresetId, factor: number): PresetProfile {
  const entries = Object.entries(STANDARD_LIMITS).map(([methodId, limits]) => [
    methodId,
    scaleUpperLimits(limits, factor),
  ]);
  return { id: preset, preset, limits: Object.fromEntries(entries) as LimitsByMethod };
}

export const PRESET_PROFILES: Record<PresetId, PresetProfile> = {
  strict: createPresetProfile('strict', 0.8),
  standard: createPresetProfile('standard', 1),
  tolerant: createPresetProfile('tolerant', 1.2),
};

export function listProfiles(customProfiles: readonly CustomProfile[]): Profile[] {
  return [...Object.values(PRESET_PROFILES), ...customProfiles];
}

/** An unknown `profileId`, such as that of an unreadable record, resolves to Strict. */
export function resolveProfile(
  profileId: string,
  customProfiles: readonly CustomProfile[],
): Profile {
  const profiles = listProfiles(customProfiles);
  return profiles.find((profile) => profile.id === profileId) ?? PRESET_PROFILES.strict;
}
