export const moderation = {
  reason: { presets: 'Presets', label: 'Reason' },
} as const;
