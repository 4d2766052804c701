import type { Tier } from '@traction/core/tiers';

export const TIER_EMBLEM_GRID_SIZE = 48;
export const TIER_EMBLEM_STROKE_WIDTH = 2.5;

/** SVG path data. `outline` is closed, tinted and stroked; `detail` is only stroked. */
export const TIER_EMBLEM_PATHS: Record<Tier, { outline: string; detail: string }> = {
  Bronze: {
    outline: 'M24 6a18 18 0 1 1 0 36 18 18 0 0 1 0-36Z',
    detail: 'M16 27l8-7 8 7',
  },
  Silver: {
    outline: 'M24 4l17 6v13c0 10-7 17-17 21C14 40 7 33 7 23V10Z',
    detail: 'M17 22l7-6 7 6M17 30l7-6 7 6',
  },
  Gold: {
    outline: 'M24 3l18 10.5v21L24 45 6 34.5v-21Z',
    detail: 'M24 14l3 6.4 7 .9-5.1 4.8 1.3 6.9-6.2-3.4-6.2 3.4 1.3-6.9-5.1-4.8 7-.9Z',
  },
  Platinum: {
    outline:
      'M24 2l6.5 6.4h9.1v9.1L46 24l-6.4 6.5v9.1h-9.1L24 46l-6.5-6.4H8.4v-9.1L2 24l6.4-6.5V8.4h9.1Z',
    detail: 'M24 14c1 6 4 9 10 10-6 1-9 4-10 10-1-6-4-9-10-10 6-1 9-4 10-10Z',
  },
  Diamond: {
    outline: 'M13 7h22l10 12-21 24L3 19Z',
    detail: 'M3 19h42M20 7l-4 12 8 24 8-24-4-12',
  },
};
