import type { TextStyle } from 'react-native';

const REGULAR = 'NotoSans-Regular';
const SEMIBOLD = 'NotoSans-SemiBold';
const BOLD = 'NotoSans-Bold';
const EXTRA_BOLD = 'NotoSans-ExtraBold';

// `maxScale` caps the system text size where text is already large or must fit a fixed bar.
const TEXT_VARIANTS = {
  wordmark: { fontFamily: EXTRA_BOLD, fontSize: 40, lineHeight: 50, maxScale: 1 },
  headerWordmark: { fontFamily: EXTRA_BOLD, fontSize: 24, lineHeight: 32, maxScale: 1 },
  display: { fontFamily: EXTRA_BOLD, fontSize: 30, lineHeight: 38, maxScale: 1.3 },
  title: { fontFamily: BOLD, fontSize: 22, lineHeight: 28, maxScale: 1.5 },
  heading: { fontFamily: BOLD, fontSize: 17, lineHeight: 24, maxScale: 1.7 },
  headerTitle: { fontFamily: BOLD, fontSize: 17, lineHeight: 24, maxScale: 1.2 },
  headerAction: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 22, maxScale: 1.1 },
  button: { fontFamily: BOLD, fontSize: 16, lineHeight: 22, maxScale: 1.6 },
  compactButton: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 22, maxScale: 1.6 },
  input: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22, maxScale: 2 },
  searchInput: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22, maxScale: 1.4 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22, maxScale: 2 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 22, maxScale: 2 },
  small: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18, maxScale: 2 },
  label: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18, maxScale: 2 },
  barLabel: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18, maxScale: 1.4 },
  photoLabel: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16, maxScale: 1.4 },
  caption: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16, maxScale: 2 },
  tabLabel: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 15, maxScale: 1 },
  narrowTabLabel: { fontFamily: SEMIBOLD, fontSize: 10, lineHeight: 15, maxScale: 1 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
export type Typography = Record<TextVariant, TextStyle>;

export function createTypography(fontScale: number): Typography {
  const entries = Object.entries(TEXT_VARIANTS).map(([name, variant]) => {
    const scale = Math.min(fontScale, variant.maxScale);
    const { fontFamily, fontSize, lineHeight } = variant;
    return [name, { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale }];
  });
  return Object.fromEntries(entries);
}
