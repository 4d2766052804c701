import type { Category } from '@traction/core/categories';
import type { Accent } from '@traction/core/profile';
import type { Tier } from '@traction/core/tiers';

export type ColorScheme = 'dark' | 'light';

type ColorRole =
  | 'page'
  | 'card'
  | 'raised'
  | 'hairline'
  | 'scrim'
  | 'text'
  | 'quiet'
  | 'onAction'
  | 'timer'
  | 'record'
  | 'notice'
  | 'data'
  | 'destructive'
  | 'mediaBackground'
  | 'onMedia';

export type ColorName = ColorRole | Category | Tier | 'action';

const MEDIA_COLORS = { scrim: 'rgba(0,0,0,0.6)', mediaBackground: '#000000', onMedia: '#FFFFFF' };

export const PALETTES: Record<ColorScheme, Record<Exclude<ColorName, 'action'>, string>> = {
  dark: {
    ...MEDIA_COLORS,
    page: '#151718',
    card: '#1E2024',
    raised: '#24272C',
    hairline: 'rgba(255,255,255,0.08)',
    text: '#FFFFFF',
    quiet: '#9DA2A9',
    onAction: '#1A1A1A',
    timer: '#FACC15',
    record: '#FFB800',
    notice: '#E8845C',
    data: '#8FAEC9',
    destructive: '#F07A76',
    Strength: '#E8845C',
    Endurance: '#E0697E',
    Static: '#5B9BF0',
    Freestyle: '#B57AE0',
    Balance: '#4ECDC4',
    Bronze: '#CD7F32',
    Silver: '#C0C0C0',
    Gold: '#FFB800',
    Platinum: '#B4DCFF',
    Diamond: '#FFFFFF',
  },
  light: {
    ...MEDIA_COLORS,
    page: '#F4F5F2',
    card: '#FFFFFF',
    raised: '#EAEDE8',
    hairline: 'rgba(0,0,0,0.1)',
    text: '#181B1D',
    quiet: '#596068',
    onAction: '#FFFFFF',
    timer: '#7A5C00',
    record: '#8A5A00',
    notice: '#A8431A',
    data: '#3F617E',
    destructive: '#B3261E',
    Strength: '#A8431A',
    Endurance: '#A82F49',
    Static: '#1F5FA8',
    Freestyle: '#7440A8',
    Balance: '#0B6E68',
    Bronze: '#8C4E14',
    Silver: '#5C636B',
    Gold: '#8A5A00',
    Platinum: '#35689A',
    Diamond: '#181B1D',
  },
};

export const ACTION_COLORS: Record<Accent, Record<ColorScheme, string>> = {
  green: { dark: '#8DC28A', light: '#2E6B35' },
  blue: { dark: '#7FB8F0', light: '#1F5FA8' },
  orange: { dark: '#F0A070', light: '#A8431A' },
  violet: { dark: '#C3A1F0', light: '#7440A8' },
};
