/** Blue acts, green is money and "done", amber is a draft or a caution. Each keeps 4.5:1 on its tint. */
export const PALETTE = {
  page: '#f5f6fa',
  surface: '#ffffff',
  inset: '#f8f9fa',
  tonal: '#f0f4f7',
  chosen: '#f0f7ff',
  text: '#2c3e50',
  subtitle: '#5d6d7e',
  secondary: '#667273',
  blue: '#206dc8',
  green: '#1d7f46',
  amber: '#9d6308',
  red: '#d32b1a',
  /** For a chart's further curves, which must not look like money or a caution. */
  plum: '#8e3b8a',
  teal: '#0b7a83',
  blueTint: '#e3f2fd',
  greenTint: '#e8f6ef',
  amberTint: '#fff3e0',
  redTint: '#ffeded',
  fieldBorder: '#8e8e8e',
  barLine: '#eeeeee',
  rowLine: '#f0f0f0',
  /** Rules on paper, and the bar of a method that is left out. */
  rule: '#c5ccd2',
  viewer: '#11181f',
  scrim: 'rgba(17, 24, 31, 0.5)',
  shadow: 'rgba(17, 24, 31, 0.12)',
} as const;

export type Colour = keyof typeof PALETTE;

/** The colours that have a tint. */
export type Tone = 'blue' | 'green' | 'amber' | 'red';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { badge: 6, card: 8, tile: 12, pill: 999 } as const;

export const ICON_SIZE = { detail: 16, title: 20, action: 24, tile: 32, state: 64 } as const;

export const TYPE_SCALE = {
  headline: { fontSize: 32, fontWeight: '700' },
  screenTitle: { fontSize: 24, fontWeight: '700' },
  section: { fontSize: 18, fontWeight: '600' },
  cardTitle: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, fontWeight: '400' },
  strong: { fontSize: 14, fontWeight: '600' },
  detail: { fontSize: 14, fontWeight: '400' },
  caption: { fontSize: 12, fontWeight: '400' },
  badge: { fontSize: 12, fontWeight: '600' },
  label: { fontSize: 12, fontWeight: '600', textTransform: 'uppercase', letterSpacing: 0.3 },
} as const;

/** The most that figures grow with the user's text size. */
export const FIGURE_GROWTH = 1.5;

export const MEASURE = { touch: 44, thumbnail: 100, tabletFrom: 600, dialog: 440, content: 1100 } as const;

/** A chart's labels have fixed places, so they grow little with the user's text size. */
export const CHART_LABEL = { growth: 1.2, lineHeight: 16, digitWidth: 8 } as const;
