export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { small: 8, control: 12, card: 16, panel: 28, full: 999 };
export const MIN_TOUCH_SIZE = 44;

export const cardShadow = { boxShadow: '0px 2px 8px rgba(17, 24, 39, 0.06)' };

// Line heights follow the font, because Arabic needs taller lines than Latin.
export const typography = {
  largeTitle: { fontSize: 30, fontWeight: '700' },
  title: { fontSize: 26, fontWeight: '700' },
  header: { fontSize: 20, fontWeight: '700' },
  cardTitle: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 16 },
  bodyStrong: { fontSize: 16, fontWeight: '600' },
  secondary: { fontSize: 14 },
  label: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13 },
  badge: { fontSize: 12, fontWeight: '600' },
} as const;
