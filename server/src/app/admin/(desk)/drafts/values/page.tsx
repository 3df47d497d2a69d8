import { notFound } from 'next/navigation';
import { Form } from '../../../../../components/form/form';
import { Button } from '../../../../../components/ui/button';
import { Link } from '../../../../../components/ui/link';
import { Page } from '../../../../../components/ui/page';
import { commonWords } from '../../../../../components/words';
import { nameIndicators } from '../../../../../lib/desk/catalogue';
import { getDraft } from '../../../../../lib/publishing/draft-list';
import { staffPage } from '../../../../../lib/staff/guard';
import { saveTypedValues } from './actions';
import { TypedValues } from './typed-values';
import { valueWords } from './words';

export default staffPage('editor', async ({ language }, { query }) => {
  const words = valueWords[language];
  const draft = query.draft ? ((await getDraft(Number(query.draft))) ?? notFound()) : undefined;
  const toCorrect = await nameIndicators(query.correct ? [query.correct] : []);
  const isCorrection = toCorrect.length > 0;
  return (
    <Page
      back="drafts"
      title={isCorrection ? words.correct : words.title}
      intro={draft ? `${words.intro} ${words.into(draft.title)}` : words.intro}
    >
      <Form
        action={saveTypedValues}
        values={{ draftId: query.draft ?? '', isCorrection: String(isCorrection) }}
        submit={words.submit}
        buttons={
          <Button asChild>
            <Link href={draft ? `/admin/drafts/${draft.id}` : '/admin/drafts'}>
              {commonWords[language].cancel}
            </Link>
          </Button>
        }
      >
        <TypedValues toCorrect={toCorrect} />
      </Form>
    </Page>
  );
});
