import { FilePenLine } from 'lucide-react';
import { KeepFresh } from '../../../../components/keep-fresh';
import { sectionWords } from '../../../../components/shell/sections';
import { Card } from '../../../../components/ui/card';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Page } from '../../../../components/ui/page';
import { Row, Rows } from '../../../../components/ui/rows';
import { commonWords } from '../../../../components/words';
import { listDrafts, type DraftState } from '../../../../lib/publishing/draft-list';
import { staffPage } from '../../../../lib/staff/guard';
import { Downloads } from './download/downloads';
import { draftByline, DraftPill, STATE_LOOKS } from './draft-state';
import { DropZone } from './upload/drop-zone';
import { draftWords } from './words';

const STATES: DraftState[] = ['failed', 'open', 'scheduled', 'published'];

export default staffPage('editor', async (desk) => {
  const { language, timeZone } = desk;
  const words = draftWords[language];
  const drafts = await listDrafts();
  return (
    <Page
      title={sectionWords[language].drafts}
      intro={`${words.intro} ${commonWords[language].timesIn(timeZone)}`}
    >
      <KeepFresh />
      <DropZone />
      <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[minmax(0,1fr)_21rem]">
        <div className="flex flex-col gap-4">
          {drafts.length === 0 && (
            <Card>
              <EmptyState icon={FilePenLine} title={words.none} hint={words.noneHint} />
            </Card>
          )}
          {STATES.filter((state) => drafts.some((draft) => draft.state === state)).map((state) => (
            <Card key={state} title={words.states[state]} icon={STATE_LOOKS[state].icon}>
              <Rows>
                {drafts
                  .filter((draft) => draft.state === state)
                  .map((draft) => (
                    <Row
                      key={draft.id}
                      href={`/admin/drafts/${draft.id}`}
                      title={draft.title}
                      detail={draftByline(draft, desk)}
                    >
                      <DraftPill draft={draft} desk={desk} />
                    </Row>
                  ))}
              </Rows>
            </Card>
          ))}
        </div>
        <Downloads desk={desk} />
      </div>
    </Page>
  );
});
