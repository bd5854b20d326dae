export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { small: 8, control: 12, card: 16, panel: 28, full: 999 };
export const MIN_TOUCH_SIZE = 44;

export const cardShadow = { boxShadow: '0px 2px 8px rgba(17, 24, 39, 0.06)' };

// Sizes and line heights scale with Dynamic Type.
export const typography = {
  largeTitle: { fontSize: 30, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  header: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  cardTitle: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;
