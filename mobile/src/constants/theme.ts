const LIGHT_COLORS = {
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
  onPitch: '#FFFFFF',
  pitchCaption: '#D2EBCC',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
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
  onPitch: LIGHT_COLORS.onPitch,
  pitchCaption: LIGHT_COLORS.pitchCaption,
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ColorScheme = keyof typeof COLORS;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { card: 14, pill: 999 } as const;
