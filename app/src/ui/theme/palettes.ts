const light = {
  background: '#F4F1EA',
  surface: '#FCFBF7',
  foreground: '#22302F',
  mutedForeground: '#3F4C4A',
  line: '#7C8784',
  divider: '#E4E1D8',
  primary: '#20514A',
  /** Text on `primary`, `calm` or `help`. */
  onAccent: '#FCFBF7',
  tint: '#DCEAE4',
  calm: '#34497A',
  calmTint: '#E2E7F6',
  help: '#7C3020',
  helpTint: '#F6E3DB',
  notice: '#F3E8C8',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#171D1D',
  surface: '#222A2A',
  foreground: '#E4E8E4',
  mutedForeground: '#BDC7C3',
  line: '#7C8784',
  divider: '#343E3D',
  primary: '#9CCFC2',
  onAccent: '#171D1D',
  tint: '#243833',
  calm: '#B4C4EE',
  calmTint: '#262F49',
  help: '#F2B8A6',
  helpTint: '#3B2621',
  notice: '#37301C',
};

const lowColor: Palette = {
  background: '#EFEEEC',
  surface: '#F9F9F8',
  foreground: '#2A2C2C',
  mutedForeground: '#434646',
  line: '#7B7E7D',
  divider: '#DEDDDA',
  primary: '#3A4140',
  onAccent: '#F9F9F8',
  tint: '#E1E3E1',
  calm: '#41444B',
  calmTint: '#E2E3E6',
  help: '#4A403D',
  helpTint: '#E7E2DF',
  notice: '#E6E4DC',
};

export const PALETTES = { light, dark, lowColor };
