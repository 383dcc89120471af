import { MAX_CONDITION_HOURS } from '../../src/domain/field';
import { getTierLimits } from '../../src/domain/tiers';

describe.each([
  ['free', false, { forecastDays: 3, mapHours: 72, maxCheckpoints: 0, maxMorningFields: 1 }],
  ['pro', true, { forecastDays: 14, mapHours: 168, maxCheckpoints: 20, maxMorningFields: 5 }],
])('the %s tier', (_, isPro, expected) => {
  const limits = getTierLimits({ isPro });

  it('has its advertised limits', () => {
    expect(limits).toMatchObject({ ...expected, hasWindowAlerts: isPro, hasDecisionLog: isPro });
  });

  it('requests the longest rainfastHours past the last hour shown at 23:00', () => {
    const shownHourCount = Math.max(limits.forecastDays * 24, 24 + limits.mapHours);
    expect(limits.requestDays * 24 - 1).toBeGreaterThan(shownHourCount + MAX_CONDITION_HOURS);
  });
});
