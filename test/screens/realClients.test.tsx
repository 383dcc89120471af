import { act, screen } from '@testing-library/react-native';

import { createNoaaKpSource } from '../../src/weather/noaaKpSource';
import { createOpenMeteoSource } from '../../src/weather/openMeteoSource';
import { getHourTime } from '../support/forecastBuilders';
import { startProviderServer } from '../support/providerServer';
import { startApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

// The React Native build of axios needs XMLHttpRequest, which Jest does not provide.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

let server: Awaited<ReturnType<typeof startProviderServer>>;

beforeAll(async () => {
  server = await startProviderServer();
});
afterAll(() => server.stopServer());

it('puts a verdict on Now through the real weather clients', async () => {
  // Real sockets need real time to pass.
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  const services = await createTestServices();
  services.clock.fixedTime = getHourTime(9);
  const { baseUrl } = server;

  const { runtime } = await startApp({
    ...services,
    forecastSource: createOpenMeteoSource({ baseUrl }),
    kpSource: createNoaaKpSource({ baseUrl }),
  });

  await act(() => runtime.refreshForecasts());

  expect(await screen.findByText('Suitable')).toBeVisible();
});
