export const lightColors = {
  background: '#F6FAFA',
  surface: '#FFFFFF',
  border: '#DCE6E9',
  text: '#0F2933',
  textSecondary: '#566E7A',
  textDisabled: '#A3B4BB',
  primary: '#0B5369',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3F1F4',
  selectedSurface: '#EEF7F9',
  raisedSurface: '#FFFFFF',
  neutralTint: '#E8EFF1',
  hero: '#083E4D',
  onHero: '#FFFFFF',
  onHeroSecondary: '#C4DDE4',
  heroTint: '#FFFFFF1F',
  accent: '#FFC857',
  onAccent: '#083E4D',
  success: '#00785B',
  successTint: '#E0F5EC',
  successFill: '#00B383',
  warning: '#8F5B00',
  warningTint: '#FFF4DA',
  warningFill: '#F5A623',
  danger: '#C0392B',
  onDanger: '#FFFFFF',
  dangerTint: '#FFEDEA',
  dangerFill: '#FF7B6B',
  hotel: '#5646C0',
  hotelTint: '#EDEAFB',
  hotelFill: '#6C5CD6',
  grass: '#B8E3B4',
  scrim: '#0B1A20B3',
  onScrim: '#FFFFFF',
  mediaBackground: '#000000',
  transparent: '#00000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0B1A20',
  surface: '#14282F',
  border: '#274049',
  text: '#EAF4F6',
  textSecondary: '#9DB4BD',
  textDisabled: '#55707A',
  primary: '#7FD1E3',
  onPrimary: '#06232C',
  primaryTint: '#173A45',
  selectedSurface: '#15323B',
  raisedSurface: '#31505B',
  neutralTint: '#1F363E',
  hero: '#0B5369',
  success: '#5FD9B0',
  successTint: '#12382F',
  warning: '#FFC857',
  warningTint: '#3B2F12',
  danger: '#FF9C8F',
  onDanger: '#42211E',
  dangerTint: '#42211E',
  hotel: '#B7ADFF',
  hotelTint: '#2A2650',
  hotelFill: '#9487F0',
  grass: '#468570',
};

/** A tone names three colors: `text` (readable on `tint`), `tint` and `fill` (bars and dots). */
export const tones = {
  primary: { text: 'primary', tint: 'primaryTint', fill: 'primary' },
  success: { text: 'success', tint: 'successTint', fill: 'successFill' },
  warning: { text: 'warning', tint: 'warningTint', fill: 'warningFill' },
  danger: { text: 'danger', tint: 'dangerTint', fill: 'dangerFill' },
  hotel: { text: 'hotel', tint: 'hotelTint', fill: 'hotelFill' },
  neutral: { text: 'textSecondary', tint: 'neutralTint', fill: 'textSecondary' },
} as const satisfies Record<string, Record<'text' | 'tint' | 'fill', ColorName>>;

export type Tone = keyof typeof tones;

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { small: 6, chip: 12, control: 14, card: 16, sheet: 28, full: 999 } as const;

export const sizes = {
  gutter: 16,
  touchTarget: 44,
  control: 52,
  hairline: 1,
  selectedBorder: 2,
  dot: 10,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  avatarSmall: 32,
  avatar: 44,
  tile: 80,
  avatarLarge: 96,
  illustration: 168,
} as const;

export const shadows = {
  card: '0 2px 10px #0F293312',
  floating: '0 6px 16px #0F293330',
  bar: '0 -2px 12px #0F293312',
} as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;

export const durationsMs = { fast: 150, regular: 300, slow: 800 } as const;

export const fontFamilies = {
  display: 'Montserrat-Bold',
  regular: 'Pretendard-Regular',
  bold: 'Pretendard-Bold',
} as const;

/** `face` selects the font; see `getTextStyle`. `maxScale` caps the system font scale. */
export const textVariants = {
  wordmark: { face: 'wordmark', fontSize: 44, lineHeight: 54, maxScale: 1 },
  title: { face: 'title', fontSize: 22, lineHeight: 29, maxScale: 1.6 },
  heading: { face: 'title', fontSize: 17, lineHeight: 23, maxScale: 2 },
  subheading: { face: 'title', fontSize: 16, lineHeight: 22, maxScale: 2 },
  figureHuge: { face: 'figure', fontSize: 32, lineHeight: 40, maxScale: 1.4 },
  figureLarge: { face: 'figure', fontSize: 22, lineHeight: 29, maxScale: 1.6 },
  figure: { face: 'figure', fontSize: 16, lineHeight: 22, maxScale: 2 },
  button: { face: 'bold', fontSize: 16, lineHeight: 22, maxScale: 2 },
  input: { face: 'regular', fontSize: 16, lineHeight: 22, maxScale: 2 },
  body: { face: 'regular', fontSize: 15, lineHeight: 21, maxScale: 2 },
  bodyStrong: { face: 'bold', fontSize: 15, lineHeight: 21, maxScale: 2 },
  caption: { face: 'regular', fontSize: 13, lineHeight: 18, maxScale: 2 },
  captionStrong: { face: 'bold', fontSize: 13, lineHeight: 18, maxScale: 2 },
  micro: { face: 'regular', fontSize: 11, lineHeight: 15, maxScale: 1.3 },
  microStrong: { face: 'bold', fontSize: 11, lineHeight: 15, maxScale: 1.3 },
} as const;

/** Headers stop growing at this font scale, and rows start to stack above it. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export type TextVariant = keyof typeof textVariants;
