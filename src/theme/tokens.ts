import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

export const typography = {
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

/** Each tone has a text colour under its own name and a background under `${tone}Tint`. */
export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'info' | 'neutral';

export const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E2E8F0',
  text: '#0F172A',
  textSecondary: '#5B6B82',
  /** An unselected control, at 3:1 against `surface`. */
  control: '#8493A8',
  primaryFill: '#4F46E5',
  errorFill: '#DC2626',
  /** Text and icons on `primaryFill`, `errorFill` and `photoOverlay`. */
  onFill: '#FFFFFF',
  onFillSecondary: '#E0E7FF',
  primary: '#4F46E5',
  primaryTint: '#EEF2FF',
  success: '#065F46',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  error: '#991B1B',
  errorTint: '#FEE2E2',
  info: '#1E3A8A',
  infoTint: '#DBEAFE',
  neutral: '#0F172A',
  neutralTint: '#F1F5F9',
  photoOverlay: 'rgba(15, 23, 42, 0.66)',
  photoBackdrop: '#000000',
  backdrop: 'rgba(2, 6, 23, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.16)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0F172A',
  surface: '#1E293B',
  inset: '#293548',
  border: '#334155',
  text: '#F1F5F9',
  textSecondary: '#A3B1C4',
  primary: '#A5B4FC',
  primaryTint: '#312E81',
  success: '#A7F3D0',
  successTint: '#064E3B',
  warning: '#FDE68A',
  warningTint: '#78350F',
  error: '#FECACA',
  errorTint: '#7F1D1D',
  info: '#BFDBFE',
  infoTint: '#1E3A8A',
  neutral: '#F1F5F9',
  neutralTint: '#293548',
  shadow: 'rgba(0, 0, 0, 0.45)',
};
