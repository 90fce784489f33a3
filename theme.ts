import { createTheme } from '@rneui/themed';

const lightColors = {
  primary: '#14384C',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3EDF2',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  field: '#ECEFF1',
  divider: '#E1E6E9',
  outline: '#7C8A93',
  text: '#16232B',
  muted: '#55646E',
  success: '#1F6B4A',
  successTint: '#E3F1E9',
  warning: '#B4471B',
  warningTint: '#FCEFE8',
  error: '#B3202C',
  errorTint: '#FCEBEC',
  scrim: 'rgba(10, 24, 32, 0.55)',
};

export type Palette = typeof lightColors;

const darkColors: Palette = {
  primary: '#A5D2E8',
  onPrimary: '#0B2230',
  primaryTint: '#1B3544',
  background: '#0E161B',
  surface: '#17232A',
  field: '#23323B',
  divider: '#2A3A44',
  outline: '#748792',
  text: '#E9EFF2',
  muted: '#A0B0BA',
  success: '#7ED0A6',
  successTint: '#16362A',
  warning: '#F4A57E',
  warningTint: '#3F2417',
  error: '#FF9CA2',
  errorTint: '#431E23',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { field: 4, card: 8, pill: 999 };

/** The least height and width of anything that can be tapped. */
export const touchTarget = 44;

/** Each weight is a family of its own, so no style sets `fontWeight`. */
export const fonts = {
  display: 'Manrope-Bold',
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
  koreanRegular: 'Pretendard-Regular',
  koreanStrong: 'Pretendard-Bold',
};

export const themes = {
  light: createTheme({ mode: 'light', lightColors, spacing }),
  dark: createTheme({ mode: 'dark', darkColors, spacing }),
};

/** The ink and ground of each state that a badge or a banner shows. */
export const tones = {
  neutral: { ink: 'muted', ground: 'field' },
  primary: { ink: 'primary', ground: 'primaryTint' },
  success: { ink: 'success', ground: 'successTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  error: { ink: 'error', ground: 'errorTint' },
} as const;

export type Tone = keyof typeof tones;
export type ColorName = keyof Palette;
