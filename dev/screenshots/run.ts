import { join } from 'node:path';
import { openBrowser } from '../../bench/support/browser';
import { dropDatasets, openDataset } from '../../bench/support/datasets';
import { PROJECT_ROOT } from '../scripts';
import { photographApp } from './app';
import { photographDesk } from './desk';

const folder = join(PROJECT_ROOT, 'docs/images');
const [site, browser] = await Promise.all([openDataset('sample'), openBrowser()]);
try {
  await photographApp(browser, site.origin, folder);
  await photographDesk(browser, site.origin, folder);
} finally {
  await browser.close();
  await site.close();
  await dropDatasets();
}
