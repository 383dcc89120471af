import { createKpLookup, mergeKpBins, type KpBin } from '../../src/domain/kp';
import { getHourTime, START_TIME } from '../support/forecastBuilders';

function buildBin(hourIndex: number, kp: number): KpBin {
  return { time: getHourTime(hourIndex), kp };
}

describe('createKpLookup', () => {
  it.each([
    [0, 0],
    [4.33, 4],
    [4.67, 5],
    [5.33, 5],
    [5.67, 6],
  ])('rounds %d to %d', (kp, expected) => {
    expect(createKpLookup([buildBin(0, kp)])(START_TIME)).toBe(expected);
  });

  it("covers the 3 hours from a bin's time and does not fill a gap", () => {
    const getKp = createKpLookup([buildBin(3, 7), buildBin(9, 2)]);
    const times = [getHourTime(3) - 1, getHourTime(3), getHourTime(6) - 1, getHourTime(6)];
    expect(times.map(getKp)).toEqual([null, 7, 7, null]);
  });
});

describe('mergeKpBins', () => {
  it('replaces a cached bin with the fetched one', () => {
    expect(mergeKpBins([buildBin(0, 7)], [buildBin(0, 2)], START_TIME)).toEqual([buildBin(0, 2)]);
  });

  it('keeps, in time order, a cached bin that the new file lacks', () => {
    expect(mergeKpBins([buildBin(3, 7)], [buildBin(0, 2), buildBin(6, 3)], START_TIME)).toEqual([
      buildBin(0, 2),
      buildBin(3, 7),
      buildBin(6, 3),
    ]);
  });

  it('drops bins from 48 h ago and earlier', () => {
    expect(mergeKpBins([buildBin(-48, 1), buildBin(-45, 2)], [], START_TIME)).toEqual([
      buildBin(-45, 2),
    ]);
  });
});
