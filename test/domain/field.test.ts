import { findActiveField, type Field } from '../../src/domain/field';

const FIELDS = [{ id: 'north' }, { id: 'south' }] as Field[];

it('returns the field with activeFieldId', () => {
  expect(findActiveField(FIELDS, 'south')?.id).toBe('south');
});

it.each([null, 'deleted'])('returns the first field when activeFieldId is %p', (activeFieldId) => {
  expect(findActiveField(FIELDS, activeFieldId)?.id).toBe('north');
});

it('returns null when there are no fields', () => {
  expect(findActiveField([], 'north')).toBeNull();
});
