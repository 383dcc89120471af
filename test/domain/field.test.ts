import { findActiveField } from '../../src/domain/field';
import { buildField } from '../support/forecastBuilders';

const FIELDS = [buildField({ id: 'north' }), buildField({ id: 'south' })];

it('returns the field with activeFieldId', () => {
  expect(findActiveField(FIELDS, 'south')?.id).toBe('south');
});

it.each([null, 'deleted'])('returns the first field when activeFieldId is %p', (activeFieldId) => {
  expect(findActiveField(FIELDS, activeFieldId)?.id).toBe('north');
});

it('returns null when there are no fields', () => {
  expect(findActiveField([], 'north')).toBeNull();
});
