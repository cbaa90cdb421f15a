const fixedColors = {
  brand: '#FF6B00',
  gold: '#FFB039',
  selected: '#C94A00',
  /** Text and icons on the orange gradient, a selected chip or a photo. */
  onBrand: '#FFFFFF',
  /** Controls that float over the camera or a photo. */
  glass: 'rgba(0, 0, 0, 0.6)',
  /** Behind the camera or a photo. */
  stage: '#33241A',
  /** Shows through a transparent picture. */
  paper: '#FFFFFF',
  scrim: 'rgba(24, 16, 10, 0.55)',
};

const light = {
  ...fixedColors,
  background: '#F8F9FA',
  card: '#FFFFFF',
  /** In the dark, a shadow alone does not set a card off. */
  cardEdge: '#FFFFFF',
  line: '#ECE8E4',
  text: '#27211D',
  quiet: '#66605B',
  accent: '#B04000',
  wordmark: '#E85D00',
  peach: '#FFF3E6',
  deepPeach: '#FFE3C7',
  peachLine: '#FFBE8A',
  highlight: '#FFD699',
  switchOff: '#948D87',
  enSurface: '#E3F2FD',
  enInk: '#135A9C',
  esSurface: '#E8F5E9',
  esInk: '#1B6B45',
  /** A speech bubble on either language's surface. */
  bubble: '#FFFFFF',
  danger: '#C4164D',
  dangerSurface: '#FDE8EE',
  caution: '#6B4700',
  cautionSurface: '#FFE9B3',
  toast: '#27211D',
  onToast: '#FFFFFF',
  toastAction: '#FFB877',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...fixedColors,
  background: '#151718',
  card: '#202425',
  cardEdge: '#2F3436',
  line: '#2F3436',
  text: '#ECEDEE',
  quiet: '#A3A9AE',
  accent: '#FFA35C',
  wordmark: '#FF6B00',
  peach: '#33241A',
  deepPeach: '#4A301C',
  peachLine: '#7A4318',
  highlight: '#7A5220',
  switchOff: '#6C7377',
  enSurface: '#16293A',
  enInk: '#9CCBF7',
  esSurface: '#172E24',
  esInk: '#8FDDB4',
  bubble: 'rgba(255, 255, 255, 0.08)',
  danger: '#FF8FAE',
  dangerSurface: '#3D1B26',
  caution: '#FFD98A',
  cautionSurface: '#42340F',
  toast: '#ECEDEE',
  onToast: '#27211D',
  toastAction: '#A63C00',
};

export const palettes = { light, dark };

export const BRAND_GRADIENT = ['#F56600', '#D94F00'] as const;

/** Each weight is its own family, so styles never set `fontWeight`. */
export const fonts = {
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
} as const;

export const typography = {
  title: { fontFamily: fonts.black, fontSize: 28, lineHeight: 38 },
  result: { fontFamily: fonts.extraBold, fontSize: 25, lineHeight: 32 },
  heading: { fontFamily: fonts.black, fontSize: 20, lineHeight: 27 },
  input: { fontFamily: fonts.semiBold, fontSize: 21, lineHeight: 29 },
  button: { fontFamily: fonts.extraBold, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 20 },
  chip: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof typography;

export const spacing = { tiny: 4, small: 8, gap: 12, margin: 16, large: 24 } as const;

export const radius = { small: 12, field: 16, card: 18, sheet: 30, round: 999 } as const;

export const sizes = { touch: 44, button: 56, column: 560, parrotPeek: 30 } as const;

/** The tab bar's round corners and its parrot reach this far up into a tab's screen. */
export const TAB_BAR_CLEARANCE = radius.sheet + sizes.parrotPeek + spacing.tiny;

export const shadows = {
  card: '0 2px 8px rgba(39, 33, 29, 0.07)',
  raised: '0 -2px 14px rgba(0, 0, 0, 0.09)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.22)',
  glow: '0 5px 14px rgba(245, 102, 0, 0.3)',
} as const;

export const opacity = { pressed: 0.65, dimmed: 0.45 } as const;

export const MOTION_MS = 200;
