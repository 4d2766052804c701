export const space = { x1: 4, x2: 8, x3: 12, x4: 16, x5: 20, x6: 24, x8: 32, x12: 48 } as const;
export type Space = (typeof space)[keyof typeof space] | 0 | 2;

export const radius = { control: 10, button: 14, card: 18, sheet: 22, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;
