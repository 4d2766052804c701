/** The mark, on a 64-point grid: a pull-up bar and the athlete above it form a T. */
export const BRAND_MARK = {
  viewBox: '0 0 64 64',
  barPath: 'M7 19h50a4 4 0 0 1 0 8H7a4 4 0 0 1 0-8Z',
  athletePath: 'M32 3a6.5 6.5 0 1 1 0 13a6.5 6.5 0 0 1 0-13ZM22 30h20l-6 28a4.1 4.1 0 0 1-8 0Z',
} as const;
