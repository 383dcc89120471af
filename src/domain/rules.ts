import type { Field, FieldConditions } from './field';
import { METHODS, type MethodId } from './methods';
import { resolveProfile, type CustomProfile, type Limits } from './profiles';

/** Everything besides the weather that decides a field's verdicts and windows. */
export interface Rules {
  methodId: MethodId;
  limits: Limits;
  conditions: FieldConditions;
}

export function resolveRules(
  { methodId, profileId, conditions }: Pick<Field, 'methodId' | 'profileId' | 'conditions'>,
  customProfiles: readonly CustomProfile[],
): Rules {
  const limits = resolveProfile(profileId, customProfiles).limits[methodId];
  return { methodId, limits, conditions };
}

/** A mapping field keeps its spray conditions stored, but they do not apply to it. */
export function getApplicableConditions({
  methodId,
  conditions,
}: Pick<Rules, 'methodId' | 'conditions'>): FieldConditions {
  if (METHODS[methodId].isSpray) return conditions;
  return { ...conditions, sensitiveDirections: undefined, rainfastHours: undefined };
}
