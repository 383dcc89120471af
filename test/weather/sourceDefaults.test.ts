import axios from 'axios';

import { createNoaaKpSource } from '../../src/weather/noaaKpSource';
import { createOpenMeteoSource } from '../../src/weather/openMeteoSource';

const createClient = jest.spyOn(axios, 'create');

function getClientConfig() {
  return createClient.mock.lastCall?.[0];
}

it.each([undefined, ''])('uses the free Open-Meteo host when apiKey is %p', (apiKey) => {
  createOpenMeteoSource({ apiKey });
  expect(getClientConfig()?.baseURL).toBe('https://api.open-meteo.com');
});

it('uses the Open-Meteo customer host when apiKey is set', () => {
  createOpenMeteoSource({ apiKey: 'test-api-key' });
  expect(getClientConfig()?.baseURL).toBe('https://customer-api.open-meteo.com');
});

it('uses the NOAA SWPC host for Kp', () => {
  createNoaaKpSource();
  expect(getClientConfig()?.baseURL).toBe('https://services.swpc.noaa.gov');
});

it.each([createOpenMeteoSource, createNoaaKpSource])('%p has a 15 s timeout', (createSource) => {
  createSource();
  expect(getClientConfig()?.timeout).toBe(15_000);
});
