import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Builds a style sheet once per appearance, and returns a hook for the current one. */
export function createThemedStyles<Styles>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = createStyles(lightColors);
  const darkStyles = createStyles(darkColors);
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
