import {
  computeDeltaT,
  computeHeatIndex,
  computeSunElevationDeg,
  isNight,
} from '../../src/domain/meteorology';

describe('computeDeltaT', () => {
  // Stull (2011), Journal of Applied Meteorology and Climatology 50(11).
  it("gives Stull's worked example: a wet bulb of 13.7 °C at 20 °C and 50%", () => {
    expect(computeDeltaT(20, 50)).toBeCloseTo(6.3, 2);
  });

  // The last row is example 1 of ASHRAE Fundamentals 2017, chapter 1. The others are from
  // https://studylib.net/doc/18052207/2.3-relative-humidity-table
  it.each([
    [10, 77, 2],
    [10, 45, 5],
    [15, 80, 2],
    [15, 29, 8],
    [20, 83, 2],
    [20, 38, 8],
    [20, 26, 10],
    [25, 45, 8],
    [25, 34, 10],
    [30, 86, 2],
    [30, 50, 8],
    [34, 44, 10],
    [40, 14, 20],
  ])('at %d °C and RH %d is within 0.6 °C of the tabulated %d', (tempC, rh, expected) => {
    expect(Math.abs(computeDeltaT(tempC, rh) - expected)).toBeLessThanOrEqual(0.6);
  });

  it.each([20, 40])('is 0, not negative, in saturated air at %d °C', (tempC) => {
    expect(computeDeltaT(tempC, 100)).toBe(0);
  });
});

// The US National Weather Service's heat index chart, and its algorithm:
// https://www.wpc.ncep.noaa.gov/html/heatindex_equation.shtml
describe('computeHeatIndex', () => {
  function computeHeatIndexF(tempF: number, rh: number): number {
    return computeHeatIndex((tempF - 32) / 1.8, rh) * 1.8 + 32;
  }

  it.each([
    [80, 40, 80],
    [84, 70, 90],
    [86, 90, 105],
    [88, 60, 95],
    [90, 50, 95],
    [90, 100, 132],
    [96, 65, 121],
    [100, 40, 109],
    [110, 40, 136],
  ])("at %d °F and RH %d is within 1 °F of the chart's %d", (tempF, rh, expected) => {
    expect(Math.abs(computeHeatIndexF(tempF, rh) - expected)).toBeLessThanOrEqual(1);
  });

  it('uses the simple formula in mild air', () => {
    expect(computeHeatIndexF(68, 50)).toBeCloseTo(66.85, 2);
  });

  it('subtracts the adjustment for RH below 13', () => {
    expect(computeHeatIndex(40, 10)).toBeCloseTo(36.7, 1);
  });

  it('adds the adjustment for RH above 85', () => {
    expect(computeHeatIndexF(80, 100)).toBeCloseTo(89.3, 1);
  });
});

describe('computeSunElevationDeg', () => {
  // NREL's Solar Position Algorithm: the example in NREL/TP-560-34302, then output of spa.c
  // from https://github.com/klausbrunner/solarpositioning
  it.each([
    ['2003-10-17T19:30:30Z', 39.742476, -105.1786, 50.11162],
    ['2010-06-15T21:30:00Z', -36.840556, 174.74, 72.439564],
    ['2010-12-15T09:30:00Z', -15.793889, -47.882778, 78.519479],
    ['2010-06-15T00:30:00Z', 78.22, 15.65, 77.537134],
    ['2010-06-15T00:30:00Z', 1.283333, 103.833333, 69.984593],
  ])('at %s, %d, %d matches the zenith angle %d°', (time, lat, lon, zenithDeg) => {
    expect(computeSunElevationDeg(Date.parse(time), { lat, lon })).toBeCloseTo(90 - zenithDeg, 1);
  });

  it('is negative at noon in the polar night', () => {
    const time = Date.parse('2020-12-15T11:00:00Z');
    expect(computeSunElevationDeg(time, { lat: 78.22, lon: 15.63 })).toBeLessThan(0);
  });
});

it('counts as night only an elevation below 0°', () => {
  expect([-0.1, 0].map(isNight)).toEqual([true, false]);
});
