import { textOf } from '@miradouro/domain/language';
import { LayoutGrid, Plus } from 'lucide-react';
import { BilingualFields, TextField } from '../../../../components/form/fields';
import { FormDialog } from '../../../../components/form/form-dialog';
import { sectionWords } from '../../../../components/shell/sections';
import { Card } from '../../../../components/ui/card';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Link } from '../../../../components/ui/link';
import { Page } from '../../../../components/ui/page';
import { IconTile } from '../../../../components/ui/rows';
import { commonWords } from '../../../../components/words';
import { listThemes } from '../../../../lib/desk/catalogue';
import { staffPage } from '../../../../lib/staff/guard';
import { addTheme } from './actions';
import { IconField } from './theme-fields';
import { ThemePicture } from './theme-picture';
import { themeWords } from './words';

const TINTS = ['text-accent', 'text-series-2', 'text-series-3', 'text-series-4'];

export default staffPage('editor', async ({ language }) => {
  const [words, common] = [themeWords[language], commonWords[language]];
  const themes = await listThemes();
  const add = (
    <FormDialog
      label={words.add}
      icon={<Plus />}
      variant="primary"
      description={words.showsAtOnce}
      submit={common.add}
      action={addTheme}
      needsPublisher
    >
      <BilingualFields name="name" />
      <TextField name="id" label={common.code} hint={common.codeHint} />
      <IconField language={language} />
    </FormDialog>
  );
  return (
    <Page title={sectionWords[language].themes} intro={words.intro} actions={add} needsPublisher>
      {themes.length === 0 && (
        <Card>
          <EmptyState icon={LayoutGrid} title={words.none} hint={words.noneHint} />
        </Card>
      )}
      <ol className="grid grid-cols-[repeat(auto-fill,minmax(min(14rem,100%),1fr))] gap-3">
        {themes.map((theme, index) => (
          <li key={theme.id}>
            <Link
              href={`/admin/themes/${theme.id}`}
              className="flex h-full items-center gap-3 rounded-card border border-hairline bg-card p-4 hover:bg-raised/50"
            >
              <IconTile>
                <span className={TINTS[index % TINTS.length]}>
                  <ThemePicture icon={theme.icon} />
                </span>
              </IconTile>
              <span className="min-w-0">
                <span className="block leading-snug font-semibold">
                  {textOf(theme, 'name', language)}
                </span>{' '}
                <span className="text-sm text-muted">
                  {common.indicatorCount(theme.indicatorCount)}
                </span>
              </span>
            </Link>
          </li>
        ))}
      </ol>
    </Page>
  );
});
