import { PRESET_PROFILES, type CustomProfile } from '../../src/domain/profiles';
import { resolveRules } from '../../src/domain/rules';

const { limits } = PRESET_PROFILES.standard;
const CUSTOM_PROFILE: CustomProfile = {
  id: 'orchard',
  preset: 'custom',
  name: 'Orchard',
  limits: { ...limits, boom: { ...limits.boom, windAmberKmh: 9 } },
};

function resolveBoomLimits(profileId: string) {
  return resolveRules({ methodId: 'boom', profileId, conditions: {} }, [CUSTOM_PROFILE]).limits;
}

it("uses a custom profile's limits for the field's method", () => {
  expect(resolveBoomLimits('orchard').windAmberKmh).toBe(9);
});

it('uses Strict for an unknown profileId', () => {
  expect(resolveBoomLimits('deleted')).toEqual(PRESET_PROFILES.strict.limits.boom);
});
