import type { MapMarker, MapPolygon } from '../../core/baseMap';
import type { Coordinates } from '../../domain/coordinates';
import type { Checkpoint, Field } from '../../domain/field';
import { getApplicableConditions } from '../../domain/rules';
import { createSensitiveArc } from '../../domain/sensitiveArc';
import type { VerdictColor } from '../../domain/verdict';
import type { Translate } from '../../i18n/translate';
import type { Palette } from '../../theme/palettes';
import { VERDICT_TOKENS } from '../../theme/tokens';

/** Anything on the map that has a verdict. */
export interface MapSite extends Omit<Field, 'inMorning' | 'createdAt'> {
  kind: 'field' | 'checkpoint' | 'point';
  /** The text under its marker. */
  label: string | null;
}

/** With more fields than this their labels would overlap, so only the active one has a label. */
const MAX_LABELLED_FIELD_COUNT = 15;
/** Appended to a hex color: 45% opacity. */
export const FILL_ALPHA = '73';

export function listFieldSites(fields: readonly Field[], activeField: Field): MapSite[] {
  const hasLabels = fields.length <= MAX_LABELLED_FIELD_COUNT;
  return fields.map((field) => ({
    ...field,
    kind: 'field',
    label: hasLabels || field === activeField ? field.name : null,
  }));
}

/** A point is judged with the active field's method and profile, but not with its conditions. */
export function createPointSite(
  { lat, lon }: Coordinates,
  { methodId, profileId }: Field,
  name: string,
): MapSite {
  return {
    kind: 'point',
    id: 'point',
    name,
    label: null,
    lat,
    lon,
    polygon: null,
    painted: false,
    methodId,
    profileId,
    conditions: {},
  };
}

export function listCheckpointSites(
  checkpoints: readonly Checkpoint[],
  activeField: Field,
  t: Translate,
): MapSite[] {
  return checkpoints.map((checkpoint, index) => ({
    ...createPointSite(
      checkpoint,
      activeField,
      checkpoint.label ?? t('map.checkpointName', { number: index + 1 }),
    ),
    kind: 'checkpoint',
    id: checkpoint.id,
    label: checkpoint.label,
    painted: true,
  }));
}

export function createSiteMarker(
  { id, lat, lon, name, label, painted }: MapSite,
  color: VerdictColor,
  t: Translate,
): MapMarker {
  const accessibilityLabel = painted ? `${name}, ${t(`verdict.${color}`)}` : name;
  return { id, lat, lon, label, icon: painted ? color : 'point', accessibilityLabel };
}

/** An unpainted field is a plain outline. */
export function listSitePolygons(
  { id, polygon, painted }: MapSite,
  color: VerdictColor,
  palette: Palette,
): MapPolygon[] {
  if (!polygon) return [];
  const strokeColor = palette[VERDICT_TOKENS[painted ? color : 'grey'].fill];
  return [
    {
      id,
      polygon,
      strokeColor,
      strokeWidth: 2,
      fillColor: strokeColor + (painted ? FILL_ALPHA : '00'),
    },
  ];
}

export function listSensitiveArcs(fields: readonly Field[], palette: Palette): MapPolygon[] {
  return fields.flatMap((field) =>
    (getApplicableConditions(field).sensitiveDirections ?? []).map((direction) => ({
      id: `${field.id}-${direction}`,
      polygon: createSensitiveArc(field, direction),
      fillColor: palette.accent,
      strokeColor: palette.accent,
      strokeWidth: 1,
    })),
  );
}
