import { StyleSheet, useWindowDimensions } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

export const INK = '#101828';
export const INK_LINE = '#344054';
/** The ground of the door bar and of Scan at an exit. */
export const EXIT_GROUND = '#0B2A6F';
export const WHITE = '#FFFFFF';
export const SCRIM = 'rgba(0, 0, 0, 0.72)';

export const RADIUS = 8;
export const GUTTER = 16;
export const TOUCH = 48;

/** Keeps lines readable on a tablet or a laptop. */
export const COLUMN = /** @type {const} */ ({ width: '100%', maxWidth: 640, alignSelf: 'center' });

const LIGHT = {
  ground: WHITE,
  wash: '#F2F4F7',
  line: '#D0D5DD',
  edge: '#667085',
  text: INK,
  muted: '#475467',
  good: '#067647',
  warning: '#93370D',
  danger: '#B42318',
  conflict: '#5925DC',
  exit: '#1849A9',
};

/** @type {Colors} */
const DARK = {
  ground: INK,
  wash: '#1D2939',
  line: INK_LINE,
  edge: '#7D889E',
  text: WHITE,
  muted: '#B4BCCB',
  good: '#47CD89',
  warning: '#FFB27D',
  danger: '#FDA29B',
  conflict: '#BDB4FE',
  exit: '#84CAFF',
};

/** Solid fills with their text colours, the same in light and dark. */
export const SIGNALS = {
  admit: { fill: '#12B76A', on: INK },
  reject: { fill: '#D92D20', on: WHITE },
  duplicate: { fill: '#FEC84B', on: INK },
  exit: { fill: '#84CAFF', on: INK },
  neutral: { fill: '#EAECF0', on: INK },
  warning: { fill: '#FF9147', on: INK },
  conflict: { fill: '#5925DC', on: WHITE },
  progress: { fill: INK_LINE, on: WHITE },
};

/** Large type grows less with the text size setting, so that a verdict still fits the screen. */
export const TYPE = /** @type {const} */ ({
  verdict: { fontSize: 42, lineHeight: 48, fontWeight: '800', maxScale: 1 },
  verdictSmall: { fontSize: 30, lineHeight: 36, fontWeight: '800', maxScale: 1.1 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', maxScale: 1.3 },
  heading: { fontSize: 19, lineHeight: 24, fontWeight: '700', maxScale: 1.6 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600', maxScale: 2 },
  detail: { fontSize: 14, lineHeight: 18, fontWeight: '400', maxScale: 2 },
});

/** How far text may grow in the bars that share the screen with the camera. */
export const BAR_SCALE = 1.3;

/** @typedef {typeof LIGHT} Colors */
/** @typedef {keyof typeof SIGNALS} Signal */

/**
 * @param {import('react-native-paper').MD3Theme} base
 * @param {Colors} colors
 */
const paperTheme = (base, colors) => ({
  ...base,
  colors: {
    ...base.colors,
    primary: colors.text,
    onPrimary: colors.ground,
    background: colors.ground,
    surface: colors.ground,
    surfaceVariant: colors.line,
    onSurface: colors.text,
    onSurfaceVariant: colors.text,
    secondaryContainer: colors.text,
    onSecondaryContainer: colors.ground,
    outline: colors.edge,
    error: colors.danger,
  },
});

export const PAPER_THEMES = {
  light: paperTheme(MD3LightTheme, LIGHT),
  dark: paperTheme(MD3DarkTheme, DARK),
};

/**
 * How much room the window has between its bars. It is `short` on a phone on its side and in a
 * browser above its keyboard, and `sideways` when it is short but wide enough for two columns.
 */
export function useWindowSpace() {
  const { width, height } = useWindowDimensions();
  const short = height < 520;
  return { height, short, sideways: short && width >= 560, small: height < 600 };
}

export const useColors = () => (useTheme().dark ? DARK : LIGHT);

/**
 * Builds a style sheet for each mode, once, and returns the hook that picks between them.
 * @template {StyleSheet.NamedStyles<T>} T
 * @param {(colors: Colors) => T & StyleSheet.NamedStyles<any>} build
 * @returns {() => T}
 */
export function themedStyles(build) {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
