import { createContext, type PropsWithChildren, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import {
  type Colors,
  DARK_CATEGORY_TINTS,
  DARK_PALETTE,
  LIGHT_CATEGORY_TINTS,
  LIGHT_PALETTE,
} from './colors';
import { createTypography, type Typography } from './typography';

const LARGE_TEXT_SCALE = 1.4;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  categoryTints: typeof LIGHT_CATEGORY_TINTS;
  typography: Typography;
  /** True when text is large enough that side-by-side content should stack. */
  isLargeText: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ fontScale, children }: PropsWithChildren<{ fontScale: number }>) {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(
    () => ({
      isDark,
      colors: isDark ? DARK_PALETTE : LIGHT_PALETTE,
      categoryTints: isDark ? DARK_CATEGORY_TINTS : LIGHT_CATEGORY_TINTS,
      typography: createTypography(fontScale),
      isLargeText: fontScale >= LARGE_TEXT_SCALE,
    }),
    [isDark, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext)!;
}

/** Returns a hook that gives a style sheet, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create<Styles>(buildStyles(theme) as never));
    }
    return sheets.get(theme)!;
  };
}
