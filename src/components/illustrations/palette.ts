export const DOG_COATS = ['apricot', 'white', 'cream', 'red', 'brown', 'black', 'gray'] as const;
export const DOG_EARS = ['drop', 'erect', 'fluffy'] as const;

export interface DogAppearance {
  coat: (typeof DOG_COATS)[number];
  ears: (typeof DOG_EARS)[number];
}

export const DEFAULT_APPEARANCE: DogAppearance = { coat: 'apricot', ears: 'drop' };

/** The colors that every illustration shares. They are the same in both themes. */
export const palette = {
  ink: '#24160E',
  shadow: '#0F2933',
  white: '#FFFFFF',
  cream: '#FFF3E0',
  sand: '#EBD3BC',
  teal: '#0B5369',
  lightTeal: '#3C94AB',
  water: '#7FCBE3',
  lightWater: '#CDEBF3',
  honey: '#FFC857',
  lightHoney: '#FFE9A8',
  amber: '#F5A623',
  coral: '#FF7B6B',
  darkCoral: '#E05A4B',
  pink: '#FF9C8F',
  lightPink: '#FFD3C4',
  blossom: '#FFC2D1',
  violet: '#9487F0',
  darkViolet: '#6C5CD6',
  leaf: '#52B37C',
  darkLeaf: '#3E9D6B',
  lime: '#C9E265',
  wood: '#C98F5B',
  darkWood: '#9A6848',
  bark: '#744A31',
  stone: '#C3CED3',
  darkStone: '#93A4AC',
  slate: '#4B5563',
} as const;

interface CoatColors {
  fur: string;
  shade: string;
  marking: string;
  bandana: string;
  backdrop: string;
}

// prettier-ignore
export const COAT_COLORS: Record<DogAppearance['coat'], CoatColors> = {
  apricot: { fur: '#F2B871', shade: '#DE9645', marking: '#FFF3E0', bandana: '#0B5369', backdrop: '#D6EAEF' },
  white: { fur: '#FFFFFF', shade: '#E6E1D8', marking: '#FFFFFF', bandana: '#FF7B6B', backdrop: '#FFD9D2' },
  cream: { fur: '#F8E3BF', shade: '#E5C592', marking: '#FFFAF0', bandana: '#6C5CD6', backdrop: '#DDD8F7' },
  red: { fur: '#E8964A', shade: '#CF7A2F', marking: '#FFF6E8', bandana: '#00785B', backdrop: '#DFF2DA' },
  brown: { fur: '#9A6848', shade: '#744A31', marking: '#EBD3BC', bandana: '#FFC857', backdrop: '#FFE8CC' },
  black: { fur: '#4B5563', shade: '#333B47', marking: '#F3EDE4', bandana: '#FF7B6B', backdrop: '#DFF2DA' },
  gray: { fur: '#AEB8C2', shade: '#8794A1', marking: '#F5F7F8', bandana: '#3C94AB', backdrop: '#FFF0C7' },
};
