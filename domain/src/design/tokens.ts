export type Scheme = 'dark' | 'light';

export interface Palette {
  background: string;
  card: string;
  raised: string;
  text: string;
  muted: string;
  /** Also the colour of the stale state. */
  accent: string;
  onAccent: string;
  synced: string;
  failed: string;
  hairline: string;
  scrim: string;
  /** A CSS box shadow, for what floats over content. */
  shadow: string;
  /** The accent, then the colours of further series and theme tints. */
  series: readonly [string, string, string, string];
}

export const palettes: Record<Scheme, Palette> = {
  dark: {
    background: '#120905',
    card: '#1f130c',
    raised: '#2b1f16',
    text: '#ece3d6',
    muted: '#ab9c88',
    accent: '#e69c3a',
    onAccent: '#120905',
    synced: '#5fcf8a',
    failed: '#ff8a7a',
    hairline: 'rgba(255, 255, 255, 0.08)',
    scrim: 'rgba(0, 0, 0, 0.6)',
    shadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
    series: ['#e69c3a', '#6cc3d5', '#c9a2f0', '#a9c873'],
  },
  light: {
    background: '#fbf4ea',
    card: '#fffdf8',
    raised: '#f1e5d2',
    text: '#26170d',
    muted: '#65533f',
    accent: '#93400a',
    onAccent: '#fffdf8',
    synced: '#17693c',
    failed: '#b3261e',
    hairline: 'rgba(38, 23, 13, 0.11)',
    scrim: 'rgba(38, 23, 13, 0.45)',
    shadow: '0 8px 24px rgba(38, 23, 13, 0.22)',
    series: ['#93400a', '#0d6577', '#6f3fa8', '#4d6614'],
  },
};

export const radii = { card: 12, tile: 14, iconTile: 10, sheet: 24, pill: 999 } as const;
export const spacing = { xs: 4, sm: 8, gap: 12, padding: 16, lg: 24 } as const;
export const sizes = { touchTarget: 44, iconTile: 36, readableColumn: 760 } as const;
