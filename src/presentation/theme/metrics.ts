export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = { thumbnail: 12, input: 14, photo: 16, card: 18, sheet: 24, pill: 999 };

export const sizes = {
  button: 54,
  input: 52,
  tabBar: 66,
  touchTarget: 44,
  /** Between the cards of a list. */
  listGap: 10,
  cardPhotoAspectRatio: 5 / 6,
};

export const shadows = {
  card: '0px 4px 14px rgba(21, 17, 43, 0.08)',
  footer: '0px -3px 10px rgba(21, 17, 43, 0.06)',
  floating: '0px 8px 24px rgba(21, 17, 43, 0.18)',
};
