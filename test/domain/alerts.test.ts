import { trimHistory, type AlertEvent } from '../../src/domain/alerts';
import { createAlertItem } from '../../src/domain/fieldAlertPlan';
import { buildField, buildForecast } from '../support/forecastBuilders';

function buildHistory(eventCount: number, itemCount: number): AlertEvent[] {
  const item = createAlertItem(buildField(), buildForecast());
  return Array.from({ length: eventCount }, (_, index) => ({
    id: `event-${index}`,
    type: 'window_open',
    createdAt: -index,
    items: new Array(itemCount).fill(item),
    isRead: false,
  }));
}

describe('trimHistory', () => {
  it('keeps the 300 newest events', () => {
    const history = buildHistory(301, 1);
    expect(trimHistory(history)).toEqual(history.slice(0, 300));
  });

  it('keeps no further event once 1,000 items are reached', () => {
    expect(trimHistory(buildHistory(20, 200))).toHaveLength(5);
  });
});
