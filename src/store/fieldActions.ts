import type { Stores } from './createStores';
import { removeRecord, updateRecord } from './records';
import { reportStorageFailure, updateSettings } from './settingsActions';
import type { Services } from '../core/services';
import type { Field, FieldGeometry } from '../domain/field';
import { METHODS } from '../domain/methods';
import { getTierLimits } from '../domain/tiers';

export type FieldDraft = Omit<Field, 'id' | 'createdAt' | 'inMorning'>;

export const DEFAULT_FIELD_OPTIONS: Omit<FieldDraft, 'name' | keyof FieldGeometry> = {
  methodId: 'drone_spray',
  profileId: 'standard',
  conditions: {},
  painted: true,
};

/** Puts `fallbackField` in the morning notice when none of `fields` is in it. */
function ensureMorningField(fields: Field[], fallbackField: Field | undefined): Field[] {
  if (!fallbackField || fields.some((field) => field.inMorning)) return fields;
  return updateRecord(fields, fallbackField.id, { inMorning: true });
}

/** The choice applies even when it cannot be saved. */
export async function activateField(stores: Stores, fieldId: string): Promise<void> {
  await updateSettings(stores, { activeFieldId: fieldId, hasCompletedOnboarding: true }).catch(() =>
    reportStorageFailure(stores),
  );
}

/**
 * Saves all of `drafts` or none, and activates the first. The first also joins the morning notice
 * when that has no field.
 */
export async function addFields(
  stores: Stores,
  { system, clock }: Services,
  drafts: readonly FieldDraft[],
): Promise<void> {
  const newFields = drafts.map((draft) => ({
    ...draft,
    id: system.createId(),
    createdAt: clock.getTime(),
    inMorning: false,
  }));
  const [firstField] = newFields;
  await stores.fields.updateState((fields) =>
    ensureMorningField([...fields, ...newFields], firstField),
  );
  if (firstField) await activateField(stores, firstField.id);
}

export function updateField(
  stores: Stores,
  fieldId: string,
  changes: Partial<FieldDraft>,
): Promise<void> {
  return stores.fields.updateState((fields) => updateRecord(fields, fieldId, changes));
}

/** The alert planning that follows every change of the fields drops its windows and links. */
export function deleteField(stores: Stores, fieldId: string): Promise<void> {
  return stores.fields.updateState((fields) => {
    const remainingFields = removeRecord(fields, fieldId);
    const wasInMorning = fields.some(({ id, inMorning }) => id === fieldId && inMorning);
    return wasInMorning ? ensureMorningField(remainingFields, remainingFields[0]) : remainingFields;
  });
}

/** Spray and mapping fields show different conditions, so only fields of the same kind receive them. */
export function copyConditions(
  stores: Stores,
  source: FieldDraft,
  targetIds: readonly string[],
): Promise<void> {
  const { conditions } = source;
  return stores.fields.updateState((fields) =>
    fields.map((field) =>
      targetIds.includes(field.id) && haveSameConditionKind(field, source)
        ? { ...field, conditions }
        : field,
    ),
  );
}

export function haveSameConditionKind(
  first: Pick<Field, 'methodId'>,
  second: Pick<Field, 'methodId'>,
): boolean {
  return METHODS[first.methodId].isSpray === METHODS[second.methodId].isSpray;
}

/** Where the tier allows one field, that field can be replaced but not removed. */
export function setMorningField(
  stores: Stores,
  fieldId: string,
  inMorning: boolean,
): Promise<void> {
  const isExclusive = getTierLimits(stores.settings.getState()).maxMorningFields === 1;
  return stores.fields.updateState((fields) => {
    if (!isExclusive) return updateRecord(fields, fieldId, { inMorning });
    if (!inMorning) return fields;
    return fields.map((field) => ({ ...field, inMorning: field.id === fieldId }));
  });
}
