export const progression = {} as const;
