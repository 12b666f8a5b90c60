export type Tone = 'brand' | 'success' | 'info' | 'warning' | 'error' | 'neutral';

export type ColorPair = { foreground: string; background: string };

const lightColors = {
  background: '#F2F2F7',
  card: '#FFFFFF',
  control: '#E5E5EA',
  controlSelected: '#FFFFFF',
  separator: '#DCDCE1',
  fieldBorder: '#C7C7CE',
  outline: '#85858C',
  text: '#11181C',
  textSecondary: '#5F5F66',
  brand: '#E25B21',
  buttonFill: '#C8480F',
  onBrand: '#FFFFFF',
  chrome: '#1C1C1E',
  chromeRaised: '#1C1C1E',
  onChrome: '#FFFFFF',
  onChromeSecondary: '#ACACB2',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type Theme = {
  isDark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, ColorPair>;
  avatarColors: readonly ColorPair[];
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    brand: { foreground: '#B8400E', background: '#FCE9DF' },
    success: { foreground: '#0B6B49', background: '#DDF5E9' },
    info: { foreground: '#0B5F85', background: '#DDF1FB' },
    warning: { foreground: '#7A5200', background: '#FBF0D3' },
    error: { foreground: '#B42318', background: '#FDECEA' },
    neutral: { foreground: '#4A4A51', background: '#E5E5EA' },
  },
  avatarColors: [
    { foreground: '#8F3108', background: '#FFD9C4' },
    { foreground: '#095A3D', background: '#C4EDD9' },
    { foreground: '#0A5273', background: '#C6E6F8' },
    { foreground: '#684600', background: '#FAE3A6' },
    { foreground: '#53339E', background: '#E1D8FB' },
    { foreground: '#92204F', background: '#FBD3E3' },
    { foreground: '#095658', background: '#BFEBEA' },
    { foreground: '#2C429B', background: '#D3DCFC' },
  ],
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    background: '#000000',
    card: '#1C1C1E',
    control: '#2C2C2E',
    controlSelected: '#545458',
    separator: '#38383A',
    fieldBorder: '#48484C',
    text: '#FFFFFF',
    textSecondary: '#ACACB2',
    chromeRaised: '#343437',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    brand: { foreground: '#FF8A5C', background: '#3A1A0D' },
    success: { foreground: '#62D7A5', background: '#12382B' },
    info: { foreground: '#45BDF0', background: '#0F2732' },
    warning: { foreground: '#FACC15', background: '#3A300A' },
    error: { foreground: '#FF8984', background: '#3A1210' },
    neutral: { foreground: '#C9C9CF', background: '#2C2C2E' },
  },
  avatarColors: [
    { foreground: '#FFC7AB', background: '#65290F' },
    { foreground: '#A5EBCB', background: '#134D38' },
    { foreground: '#ABDFF7', background: '#12445C' },
    { foreground: '#FADF8F', background: '#574209' },
    { foreground: '#D8CBFF', background: '#41307A' },
    { foreground: '#FFC2DA', background: '#68203F' },
    { foreground: '#A2E8E6', background: '#0F4B4D' },
    { foreground: '#C4D0FF', background: '#283878' },
  ],
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;

export const radii = { field: 12, button: 14, card: 20, sheet: 26, tabBar: 28, pill: 999 } as const;

export const GUTTER = spacing.lg;

export const MIN_TOUCH_SIZE = 44;

/** Controls and their captions are often pinned, where larger text would leave little room for the content. */
export const MAX_CONTROL_FONT_SCALE = 1.6;
export const HEADER_HEIGHT = 60;

export const typography = {
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  subhead: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof typography;
