import { z } from 'zod';

import { KP_BIN_MS, type KpBin } from '../domain/kp';

// `time_tag` is UTC but has no "Z", without which Date.parse would use the device's zone.
const binTimeSchema = z.iso
  .datetime({ local: true })
  .transform((timeTag) => Date.parse(timeTag.endsWith('Z') ? timeTag : `${timeTag}Z`))
  .refine((time) => time % KP_BIN_MS === 0, 'expected the start of a 3-hour UTC bin');

const kpRowsSchema = z.array(
  z.object({ time_tag: binTimeSchema, kp: z.number().min(0).max(9).nullable() }),
);

/** Parses NOAA's Kp forecast: observed, estimated and predicted rows alike. Throws if invalid. */
export function parseKpResponse(text: string): KpBin[] {
  return kpRowsSchema
    .parse(JSON.parse(text))
    .flatMap(({ time_tag: time, kp }) => (kp === null ? [] : { time, kp }));
}
