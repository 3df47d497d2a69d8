/** `icon` is for the floating bar, and `symbol` for the native one on iOS. */
export const TABS = [
  { key: 'home', route: '(home)', icon: 'home-variant', symbol: 'house.fill' },
  { key: 'themes', route: 'themes', icon: 'view-grid', symbol: 'square.grid.2x2.fill' },
  { key: 'calendar', route: 'calendar', icon: 'calendar-month', symbol: 'calendar' },
  { key: 'saved', route: 'saved', icon: 'bookmark', symbol: 'bookmark.fill' },
  { key: 'settings', route: 'settings', icon: 'cog', symbol: 'gearshape.fill' },
] as const;
