import type { BibColor } from '@/api/schema';

// The pitch looks the same in both schemes.
const SHARED_COLORS = {
  pitchStart: '#1F6E2C',
  pitchEnd: '#0F4318',
  onPitch: '#FFFFFF',
  pitchCaption: '#D2EBCC',
  pitchWarning: '#F7C164',
  pitchOverlay: '#FFFFFF1F',
  live: '#D22F2F',
  pending: '#E3A600',
  scrim: '#00000080',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F4F6F9',
  surface: '#FFFFFF',
  mutedSurface: '#E9EDF2',
  border: '#E3E8EF',
  controlBorder: '#8B939E',
  text: '#0E1311',
  secondaryText: '#565C66',
  primary: '#1B6329',
  onPrimary: '#FFFFFF',
  successSurface: '#E4F3E1',
  danger: '#C21F1F',
  dangerSurface: '#FCE8E8',
  warning: '#8A4B04',
  warningSurface: '#FEF1D6',
  selectedSurface: '#2B3138',
  inversePrimary: '#8FDB81',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#0D1110',
  surface: '#181E1C',
  mutedSurface: '#262E2B',
  border: '#2A322F',
  controlBorder: '#8B939E',
  text: '#F2F5F3',
  secondaryText: '#A5AEA9',
  primary: '#6CC25D',
  onPrimary: '#07210B',
  successSurface: '#17301A',
  danger: '#FF8A80',
  dangerSurface: '#3A1A1A',
  warning: '#F7C164',
  warningSurface: '#382A0F',
  selectedSurface: '#E6EBE8',
  inversePrimary: LIGHT_COLORS.primary,
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ColorScheme = keyof typeof COLORS;

export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

export const TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'mutedSurface', foreground: 'text' },
  neutral: { background: 'mutedSurface', foreground: 'secondaryText' },
  surface: { background: 'surface', foreground: 'text' },
  selected: { background: 'selectedSurface', foreground: 'surface' },
  success: { background: 'successSurface', foreground: 'primary' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  live: { background: 'live', foreground: 'onPitch' },
  pitchSolid: { background: 'onPitch', foreground: 'pitchEnd' },
  pitchOverlay: { background: 'pitchOverlay', foreground: 'onPitch' },
} satisfies Record<string, ColorPair>;
export type Tone = keyof typeof TONES;

export const BIB_COLORS: Record<BibColor, string> = {
  blue: '#1D5FD0',
  red: '#D22F2F',
  yellow: '#E3A600',
  green: '#2E8B3D',
  orange: '#EA6C0A',
  purple: '#7B3FC4',
  black: '#16191C',
  white: '#FFFFFF',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { chip: 6, field: 10, card: 14, sheet: 24, pill: 999 } as const;

export const CONTROL_HEIGHT = { minimum: 44, button: 48, field: 52, row: 64 } as const;

export const TILE_SKEW_DEGREES = 8;
