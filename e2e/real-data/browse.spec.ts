import { listsEveryTheme, switchesToEnglishAtOnce } from '../support/browsing';
import { test } from '../support/fixtures';

test('a new installation lists 23 themes with over 300 indicators', listsEveryTheme);

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-PT' });
  test('names, dates and numbers change to English at once', switchesToEnglishAtOnce);
});
