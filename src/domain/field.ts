import type { CompassPoint } from './compass';
import type { Coordinates } from './coordinates';
import type { MethodId } from './methods';

/** The longest field name, checkpoint label or profile name. */
export const MAX_NAME_LENGTH = 40;
/** The upper bound of `rainfastHours` and `jobHours`; the lower bound is 1. */
export const MAX_CONDITION_HOURS = 12;

export type Vertex = [lat: number, lon: number];
/** At least three vertices. The ring is open: the first vertex is not repeated at the end. */
export type Polygon = Vertex[];

export interface LabelLimits {
  maxWindKmh?: number;
  minTempC?: number;
  maxTempC?: number;
  minRhPct?: number;
}

/** `from` and `to` are distinct field-local "HH:mm" times; `to` before `from` crosses midnight. */
export type WorkingHours = 'daylight' | { from: string; to: string };

export interface FieldConditions {
  sensitiveDirections?: CompassPoint[];
  rainfastHours?: number;
  labelLimits?: LabelLimits;
  workingHours?: WorkingHours;
  jobHours?: number;
}

/** `lat` and `lon` are the forecast point, which lies inside `polygon` when there is one. */
export interface FieldGeometry extends Coordinates {
  polygon: Polygon | null;
}

export interface Field extends FieldGeometry {
  id: string;
  name: string;
  methodId: MethodId;
  profileId: string;
  conditions: FieldConditions;
  painted: boolean;
  inMorning: boolean;
  createdAt: number;
}

export interface Checkpoint extends Coordinates {
  id: string;
  label: string | null;
  createdAt: number;
}

/** The field with `activeFieldId`, or the first field when that id is unset or deleted. */
export function findActiveField(
  fields: readonly Field[],
  activeFieldId: string | null,
): Field | null {
  return fields.find((field) => field.id === activeFieldId) ?? fields[0] ?? null;
}
