/** The mark: a pull-up bar and the athlete who hangs from it form a T. */
export const BRAND_MARK = {
  viewBox: '0 0 64 64',
  barPath:
    'M5.5 5.5H17.5V14.5H5.5A4.5 4.5 0 0 1 5.5 5.5ZM26 5.5H38V14.5H26ZM46.5 5.5H58.5A4.5 4.5 0 0 1 58.5 14.5H46.5Z',
  athletePath:
    'M19 5A2.75 2.75 0 0 1 24.5 5V23A7.5 7.5 0 0 0 39.5 23V5A2.75 2.75 0 0 1 45 5V23C45 33.5 37.4 33.5 37 43L36.2 59A4.2 4.2 0 0 1 27.8 59L27 43C26.6 33.5 19 33.5 19 23Z' +
    'M32 17.6A5.2 5.2 0 0 1 32 28A5.2 5.2 0 0 1 32 17.6Z',
} as const;
