import { textOf } from '@miradouro/domain/language';
import { PencilLine } from 'lucide-react';
import { notFound } from 'next/navigation';
import { BilingualFields } from '../../../../../components/form/fields';
import { Form } from '../../../../../components/form/form';
import { FormDialog } from '../../../../../components/form/form-dialog';
import { Button } from '../../../../../components/ui/button';
import { Card } from '../../../../../components/ui/card';
import { Link } from '../../../../../components/ui/link';
import { Page } from '../../../../../components/ui/page';
import { commonWords } from '../../../../../components/words';
import { listThemes } from '../../../../../lib/desk/catalogue';
import { editionOf } from '../../../../../lib/publishing/edition';
import { staffPage } from '../../../../../lib/staff/guard';
import { deleteTheme, editTheme } from '../actions';
import { IconField, PlaceField } from '../theme-fields';
import { themeWords } from '../words';
import { Subthemes } from './subthemes';

export default staffPage<{ id: string }>('editor', async ({ language }, { params: { id } }) => {
  const [words, common] = [themeWords[language], commonWords[language]];
  const themes = await listThemes();
  const index = themes.findIndex((candidate) => candidate.id === id);
  const theme = themes[index] ?? notFound();
  const change = { values: { id, edition: editionOf(theme) }, needsPublisher: true };
  const actions = (
    <>
      <Button asChild>
        <Link href={`/admin/indicators?themeId=${id}`}>{words.seeIndicators}</Link>
      </Button>
      <FormDialog
        {...change}
        label={words.remove}
        variant="danger"
        description={words.removeHint}
        action={deleteTheme}
      />
    </>
  );
  return (
    <Page
      back="themes"
      title={textOf(theme, 'name', language)}
      intro={`${common.indicatorCount(theme.indicatorCount)} · ${id}`}
      actions={actions}
      needsPublisher
    >
      <Card title={common.details} icon={PencilLine} padded>
        <Form {...change} action={editTheme} submit={common.save}>
          <BilingualFields name="name" of={theme} />
          <IconField language={language} chosen={theme.icon} />
          <PlaceField language={language} index={index} length={themes.length} />
        </Form>
      </Card>
      <Subthemes themeId={id} language={language} />
    </Page>
  );
});
