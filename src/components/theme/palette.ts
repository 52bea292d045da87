const light = {
  surface: '#FFFFFF',
  band: '#F5F5F5',
  line: '#E8E8E8',
  ink: '#121212',
  muted: '#6B6B6B',
  accent: '#1E42A6',
  'on-accent': '#FFFFFF',
  'accent-tint': '#F1F5FF',
  'accent-soft': '#A3BBFE',
  due: '#8A5300',
  'due-tint': '#FFF4DB',
  bad: '#B42328',
  'bad-tint': '#FDECEC',
  good: '#1B7336',
  'good-tint': '#E8F5EC',
};

export type ColourRole = keyof typeof light;

const dark: Record<ColourRole, string> = {
  surface: '#191B21',
  band: '#0F1115',
  line: '#2C303A',
  ink: '#F2F3F5',
  muted: '#A4A9B4',
  accent: '#A3BBFE',
  'on-accent': '#062069',
  'accent-tint': '#1F2840',
  'accent-soft': '#4A5F9E',
  due: '#F5C067',
  'due-tint': '#3A2E14',
  bad: '#FF9A9E',
  'bad-tint': '#3D1E21',
  good: '#7CD296',
  'good-tint': '#17301F',
};

export const PALETTES = { light, dark };

/** For the active tab's icon and the app icon, never for text. */
export const BRAND_GRADIENT = ['#535AFF', '#397AFF', '#10ACFF'] as const;

/** Tell vehicles without a photo apart. */
export const CAR_PAINTS = {
  light: [light.accent, '#0B7A75', '#7A3EB1', '#B4540A', '#B02A6B', '#4C7A1E', '#0A6FB4', '#4B5563'],
  dark: [dark.accent, '#6FD6CF', '#CFA8F5', '#F7B077', '#F59AC4', '#B2DB82', '#7CC8F7', '#C3C9D4'],
};
