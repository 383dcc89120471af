import { act, screen } from '@testing-library/react-native';

import type { FakeBilling } from '../../dev/fakes/billing';
import {
  doubleTapButton,
  findControl,
  openTab,
  pressButtons,
  renderApp,
} from '../support/renderApp';

async function openPaywall(behavior: Partial<FakeBilling> = {}) {
  const { services, stores } = await renderApp({}, ({ billing }) =>
    Object.assign(billing, behavior),
  );
  await openTab('Forecast');
  await pressButtons('Tue 12');
  return { services, isPro: () => stores.settings.getState().isPro };
}

it('shows the annual price of the store', async () => {
  await openPaywall();

  expect(await findControl('button', 'Subscribe · US$29.99 a year')).toBeVisible();
});

it('returns to the day that was asked for after a purchase', async () => {
  await openPaywall();

  await pressButtons('Subscribe');

  expect(await findControl('tab', 'Tue 12')).toBeSelected();
});

it('fetches the longer forecast after a purchase', async () => {
  const { services } = await openPaywall();

  await pressButtons('Subscribe');

  expect(services.forecastSource.requests.map(({ dayCount }) => dayCount)).toEqual([5, 15]);
});

it('starts one purchase on a double tap', async () => {
  const buySubscription = jest.fn(async () => 'cancelled' as const);
  await openPaywall({ buySubscription });

  await doubleTapButton('Subscribe');

  expect(buySubscription).toHaveBeenCalledTimes(1);
});

it('shows that it is busy while the store is slow', async () => {
  await openPaywall({ buySubscription: () => new Promise(() => {}) });

  await pressButtons('Subscribe');

  expect(await findControl('button', 'Subscribe')).toBeBusy();
});

it.each([
  ['failed', /did not go through/],
  ['pending', /payment is pending/],
  ['cancelled', /^Subscribe/],
] as const)('stays free after a %s purchase', async (nextOutcome, expectedText) => {
  const { isPro } = await openPaywall({ nextOutcome });

  await pressButtons('Subscribe');

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(isPro()).toBe(false);
});

it('closes when a pending payment is approved', async () => {
  const { services } = await openPaywall({ nextOutcome: 'pending' });
  await pressButtons('Subscribe');

  await act(() => services.billing.setStatus('pro'));

  expect(await findControl('tab', 'Tue 12')).toBeVisible();
});

it('says that the store is unavailable, and offers no purchase', async () => {
  await openPaywall({ isAvailable: false });

  expect(screen.getByText('The store is not available right now.')).toBeVisible();
  expect(screen.queryByText(/^Subscribe/)).toBeNull();
});

it('restores a subscription of the store account', async () => {
  const { isPro } = await openPaywall({ restorePurchases: async () => 'pro' });

  await pressButtons('Restore purchase');

  expect(isPro()).toBe(true);
});
