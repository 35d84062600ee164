const CONSTANT_PALETTE = {
  accent: '#C81E9B',
  /** Text and icons on the brand gradient, the accent and the photo viewer. */
  onBrand: '#FFFFFF',
  brandOverlay: 'rgba(255, 255, 255, 0.16)',
  /** Labels and buttons that float on a photo. */
  photoOverlay: 'rgba(255, 255, 255, 0.94)',
  photoTint: 'rgba(21, 17, 43, 0.04)',
  onPhotoOverlay: '#15112B',
  scrim: 'rgba(14, 11, 30, 0.5)',
  viewerBackground: '#000000',
};

export const LIGHT_PALETTE = {
  ...CONSTANT_PALETTE,
  background: '#FFFFFF',
  /** The ground of a screen made of cards. */
  groupedBackground: '#F6F5FA',
  /** Inputs and placeholders. */
  surface: '#F6F5FA',
  card: '#FFFFFF',
  border: '#E7E5EF',
  /** Outlines of checkboxes, radio buttons and switches. */
  controlBorder: '#8D89A3',
  text: '#15112B',
  textMuted: '#635F78',
  primary: '#5B2BE0',
  onPrimary: '#FFFFFF',
  primarySoft: '#EFEAFE',
  outgoingBubble: '#EFEAFE',
  success: '#0E7A4B',
  successSoft: '#E3F6EC',
  warning: '#8F5400',
  warningSoft: '#FFF3DC',
  danger: '#C0263C',
  dangerSoft: '#FDECEE',
  neutral: '#15112B',
  neutralSoft: '#EBE9F2',
};

export type Colors = typeof LIGHT_PALETTE;
export type ColorName = keyof Colors;

export const DARK_PALETTE: Colors = {
  ...CONSTANT_PALETTE,
  scrim: 'rgba(0, 0, 0, 0.62)',
  background: '#0E0B1E',
  groupedBackground: '#0E0B1E',
  surface: '#211C3B',
  card: '#1A1630',
  border: '#2C2748',
  controlBorder: '#76709A',
  text: '#F6F4FF',
  textMuted: '#A7A2C0',
  primary: '#B7A2FF',
  onPrimary: '#15112B',
  primarySoft: '#2A2152',
  outgoingBubble: '#382A74',
  success: '#6EDCA6',
  successSoft: '#12332A',
  warning: '#F7C566',
  warningSoft: '#3A2C12',
  danger: '#FF97A3',
  dangerSoft: '#411A26',
  neutral: '#F6F4FF',
  neutralSoft: '#262140',
};

/** A status color. Each has a `…Soft` counterpart to sit on. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export const BRAND_GRADIENT = ['#4A2BE8', '#8527DE', '#C81E9B'];

export const LIGHT_CATEGORY_TINTS = {
  fashion: '#FCE7F3',
  clothes: '#E0E7FF',
  accessories: '#FEF3C7',
  beauty: '#FFE4E6',
  lifestyle: '#DCFCE7',
  handmade: '#FFEDD5',
  kids: '#DBEAFE',
  books: '#EDE9FE',
  food: '#CCFBF1',
};

export const DARK_CATEGORY_TINTS: typeof LIGHT_CATEGORY_TINTS = {
  fashion: '#41203A',
  clothes: '#242A55',
  accessories: '#3D3318',
  beauty: '#45202C',
  lifestyle: '#16372B',
  handmade: '#422A19',
  kids: '#1A2F4F',
  books: '#2F2557',
  food: '#123838',
};
