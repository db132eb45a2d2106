import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

const light = {
  ground: '#FFFFFF',
  sunken: '#F3F4F5',
  line: '#DDDFE2',
  outline: '#7A7F87',
  ink: '#16181B',
  inkSoft: '#555A62',
  accent: '#FFC400',
  onAccent: '#16181B',
  accentSoft: '#FFF6D1',
  aboard: '#0A54B8',
  aboardSoft: '#E4EEFC',
  done: '#14683A',
  doneSoft: '#E2F4E9',
  danger: '#B81D18',
  dangerSoft: '#FDEAE8',
};

export type Colors = typeof light;
export type Color = keyof Colors;

const dark: Colors = {
  ground: '#121315',
  sunken: '#1E2023',
  line: '#34373C',
  outline: '#858A93',
  ink: '#F4F5F6',
  inkSoft: '#B0B5BD',
  accent: '#FFCB1F',
  onAccent: '#16181B',
  accentSoft: '#37300F',
  aboard: '#93BFFF',
  aboardSoft: '#14284A',
  done: '#7FD9A2',
  doneSoft: '#12301F',
  danger: '#FF9A92',
  dangerSoft: '#431715',
};

/** The root asks the system once, where each text and icon would listen afresh at every render. */
export const IsDark = createContext(false);

export const useColors = (): Colors => (use(IsDark) ? dark : light);

type Inks = Record<Color, TextStyle>;

function inksOf(colors: Colors): Inks {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return StyleSheet.create(Object.fromEntries(entries) as Inks);
}

const lightInks = inksOf(light);
const darkInks = inksOf(dark);

/** Each colour as a ready text style, which a browser applies much faster than an inline one. */
export const useInks = (): Inks => (useColors() === dark ? darkInks : lightInks);

/** A meaning, as its text colour and its fill. */
export const TONES = {
  neutral: { ink: 'inkSoft', fill: 'sunken' },
  caution: { ink: 'ink', fill: 'accentSoft' },
  aboard: { ink: 'aboard', fill: 'aboardSoft' },
  done: { ink: 'done', fill: 'doneSoft' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
} satisfies Record<string, { ink: Color; fill: Color }>;
export type Tone = keyof typeof TONES;

export const TYPE = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '800' },
  title: { fontSize: 26, lineHeight: 34, fontWeight: '800' },
  name: { fontSize: 21, lineHeight: 28, fontWeight: '700' },
  strong: { fontSize: 17, lineHeight: 25, fontWeight: '700' },
  body: { fontSize: 17, lineHeight: 25, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  small: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export const RADIUS = 8;
/** The least size of anything that can be tapped. */
export const TARGET = 48;

export const useIsWide = (): boolean => useWindowDimensions().width >= 900;
