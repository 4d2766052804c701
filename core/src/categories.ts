export const CATEGORIES = ['Strength', 'Endurance', 'Static', 'Freestyle', 'Balance'] as const;
export type Category = (typeof CATEGORIES)[number];

export const MEASURE_UNITS = ['reps', 'seconds'] as const;
export type MeasureUnit = (typeof MEASURE_UNITS)[number];
