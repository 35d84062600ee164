export { BRAND_GRADIENT, type ColorName, type Tone } from './colors';
export { radii, shadows, sizes, spacing } from './metrics';
export { createStylesHook, type Theme, ThemeProvider, useTheme } from './ThemeProvider';
export type { TextVariant } from './typography';
