import type { ScreenState } from './scenarios/definitions';

export interface Appearance {
  name: string;
  theme: 'light' | 'dark';
  width: number;
  height: number;
  /** The size on a contact sheet. Dark repeats the layout of light, and so is drawn smaller. */
  sheetScale: number;
}

const LIGHT_390: Appearance = {
  name: 'light-390',
  theme: 'light',
  width: 390,
  height: 844,
  sheetScale: 0.56,
};
const LIGHT_320: Appearance = {
  name: 'light-320',
  theme: 'light',
  width: 320,
  height: 568,
  sheetScale: 0.66,
};
const DARK_320: Appearance = { ...LIGHT_320, name: 'dark-320', theme: 'dark', sheetScale: 0.54 };
const DARK_390: Appearance = { ...LIGHT_390, name: 'dark-390', theme: 'dark', sheetScale: 0.44 };
const LARGE_TEXT: Appearance = { ...LIGHT_320, name: 'text200-320', sheetScale: 0.48 };

/** Returns one group per theme. Widths alternate: a sheet can miss a change of height alone. */
export function listAppearanceGroups(state: ScreenState): Appearance[][] {
  if (state === 'large-text') return [[LARGE_TEXT]];
  return [
    [LIGHT_390, LIGHT_320],
    [DARK_390, DARK_320],
  ];
}

/** Whether the capture grows to show what is below the fold. */
export function isFullLength(state: ScreenState, appearance: Appearance): boolean {
  if (state === 'large-text') return true;
  return appearance === LIGHT_320 && (state === 'content' || state === 'invalid');
}
