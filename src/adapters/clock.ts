import type { Clock } from '../core/device';

export const clock: Clock = { getTime: () => Date.now() };
