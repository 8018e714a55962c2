export const HUES = {
  blue: '#2563eb',
  green: '#10b981',
  amber: '#f59e0b',
  red: '#ef4444',
  violet: '#8b5cf6',
  sky: '#0ea5e9',
  pink: '#ec4899',
  teal: '#14b8a6',
  orange: '#f97316',
  slate: '#64748b',
};
export type Hue = keyof typeof HUES;

/** Fills that keep a contrast of 4.5 under white text. */
export const SOLIDS = { blue: '#2563eb', green: '#047857', amber: '#b45309', red: '#dc2626', violet: '#6d28d9' };
export const ON_SOLID = '#ffffff';

export interface Palette {
  dark: boolean;
  page: string;
  card: string;
  inset: string;
  text: string;
  muted: string;
  border: string;
  /** Each hue as text or an icon, with a contrast of 4.5 on page, card and its own tint. */
  ink: Record<Hue, string>;
}

export const LIGHT: Palette = {
  dark: false,
  page: '#f8fafc',
  card: '#ffffff',
  inset: '#f1f5f9',
  text: '#0f172a',
  muted: '#475569',
  border: '#e2e8f0',
  ink: {
    blue: '#1d4ed8',
    green: '#047857',
    amber: '#92400e',
    red: '#b91c1c',
    violet: '#6d28d9',
    sky: '#075985',
    pink: '#be185d',
    teal: '#115e59',
    orange: '#9a3412',
    slate: '#475569',
  },
};

export const DARK: Palette = {
  dark: true,
  page: '#0f172a',
  card: '#1e293b',
  inset: '#334155',
  text: '#f8fafc',
  muted: '#cbd5e1',
  border: '#334155',
  ink: {
    blue: '#93c5fd',
    green: '#34d399',
    amber: '#fbbf24',
    red: '#fca5a5',
    violet: '#c4b5fd',
    sky: '#7dd3fc',
    pink: '#f9a8d4',
    teal: '#5eead4',
    orange: '#fdba74',
    slate: '#cbd5e1',
  },
};

/** A hue at about 11%, the ground for an icon or label of the same hue. */
export const tint = (hue: Hue): string => `${HUES[hue]}1c`;

export const RADIUS = { badge: 6, control: 12, tile: 14, card: 20, hero: 24, round: 999 };
export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 28 };
export const TOUCH = 44;
export const WIDTH = { twoPanes: 800, form: 800, content: 1200 };

export const TYPE = {
  title: { fontSize: 24, fontWeight: '900' },
  section: { fontSize: 18, fontWeight: '800' },
  heading: { fontSize: 16, fontWeight: '700' },
  strong: { fontSize: 14, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20 },
  meta: { fontSize: 12, lineHeight: 17 },
  label: { fontSize: 12, fontWeight: '700' },
  caption: { fontSize: 11, fontWeight: '800', letterSpacing: 1.5, textTransform: 'uppercase' },
  figure: { fontSize: 22, fontWeight: '900' },
  hero: { fontSize: 32, fontWeight: '900' },
} as const;
