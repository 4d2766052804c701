import type { Accent } from '@traction/core/profile';
import { ACTION_COLORS, PALETTES, type ColorName, type ColorScheme } from './palette';

export * from './palette';
export * from './spacing';
export * from './typography';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
}

export function createTheme(scheme: ColorScheme, accent: Accent): Theme {
  return { scheme, colors: { ...PALETTES[scheme], action: ACTION_COLORS[accent][scheme] } };
}

/** Adds an alpha channel to a `#RRGGBB` color. The default is the tint of an idle pill. */
export function applyAlpha(hexColor: string, alpha = 0.14): string {
  return (
    hexColor +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
