import { join } from 'node:path';
import { renderRoutes, type AppOptions } from './render';

/** Opens the app's real routes at an address, as a link would. */
export function openApp(address: string, options: AppOptions = {}) {
  const appDir = join(__dirname, '../app');
  return renderRoutes((_layout) => ({ appDir, overrides: { _layout } }), address, options);
}
