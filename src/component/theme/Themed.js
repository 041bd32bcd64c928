import { StatusBar, useColorScheme, View } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { EXIT_GROUND, INK, PAPER_THEMES, WHITE } from './theme.js';

/**
 * The root of everything drawn: safe areas, and light or dark as the phone is set.
 * @param {import('react').PropsWithChildren} props
 */
export function Themed({ children }) {
  const theme = PAPER_THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </SafeAreaProvider>
  );
}

/**
 * A part of the screen that is dark in both modes.
 * @param {import('react-native').ViewProps & {exit?: boolean}} props At an exit it is blue.
 */
export function OnInk({ style, exit, ...props }) {
  return (
    <ThemeProvider theme={PAPER_THEMES.dark}>
      <View style={[{ backgroundColor: exit ? EXIT_GROUND : INK }, style]} {...props} />
    </ThemeProvider>
  );
}

/**
 * A part of the screen that is white in both modes.
 * @param {import('react-native').ViewProps} props
 */
export function OnPaper({ style, ...props }) {
  return (
    <ThemeProvider theme={PAPER_THEMES.light}>
      <View style={[{ backgroundColor: WHITE }, style]} {...props} />
    </ThemeProvider>
  );
}
