'use client';

import { formatDate } from '@miradouro/domain/dates';
import { dayIn } from '@miradouro/domain/day';
import { FileQuestion, FileWarning } from 'lucide-react';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { Option } from '../../../../components/form/options';
import { Button } from '../../../../components/ui/button';
import { Card } from '../../../../components/ui/card';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Link } from '../../../../components/ui/link';
import { Notice } from '../../../../components/ui/notice';
import { Page } from '../../../../components/ui/page';
import { useViewer } from '../../../../components/viewer';
import { commonWords } from '../../../../components/words';
import type { FormAction } from '../../../../lib/desk/form-action';
import type { FilePreview } from '../../../../lib/sources/dropped-file';
import type { Places } from '../indicators/places';
import { askPreview, formOf, type PreviewResult } from '../matching/ask-preview';
import { ReadingSkeleton } from '../matching/reading-skeleton';
import { SeriesMatcher } from '../matching/series-matcher';
import { takeReleases, takeSeries } from './actions';
import { handedFile, letFileGo } from './hand-over';
import { ReleasePicker } from './release-picker';
import { fileWords } from './words';

const PREVIEW = '/admin/files/preview';
const PROBLEMS_SHOWN = 5;

interface FileScreenProps {
  places: Places;
  themes: Option[];
  timeZone: string;
}

export function FileScreen({ places, themes, timeZone }: FileScreenProps): ReactNode {
  const { language } = useViewer();
  const words = fileWords[language];
  const [{ file, draftId } = {}] = useState(handedFile);
  const [result, setResult] = useState<PreviewResult<FilePreview>>();

  const read = useEffectEvent(() => {
    letFileGo();
    if (file) void askPreview<FilePreview>(PREVIEW, formOf({ file }), language).then(setResult);
  });
  useEffect(() => read(), []);

  const submit = draftId === undefined ? words.createDraft : words.addToDraft;
  const withFile =
    (action: FormAction): FormAction =>
    (form) =>
      action(formOf({ file, draftId: draftId?.toString() }, form));
  const page = (content: ReactNode, intro?: string): ReactNode => (
    <Page back="drafts" title={file?.name ?? words.title} intro={intro}>
      {content}
    </Page>
  );
  const dropAgain = (
    <Button asChild variant="primary">
      <Link href={`/admin/drafts${draftId ? `/${draftId}` : ''}`}>{words.dropAgain}</Link>
    </Button>
  );

  if (!file)
    return page(
      <Card>
        <EmptyState icon={FileQuestion} title={words.noFile} hint={words.noFileHint}>
          {dropAgain}
        </EmptyState>
      </Card>,
    );
  if (!result) return page(<ReadingSkeleton label={words.reading} />);
  if (!result.ok) {
    const causes = result.messages.slice(0, PROBLEMS_SHOWN).join(' ');
    return page(
      <Card>
        <div role="alert">
          <EmptyState icon={FileWarning} title={words.unreadable} hint={causes}>
            {dropAgain}
          </EmptyState>
        </div>
      </Card>,
    );
  }

  const { preview } = result;
  if ('events' in preview) {
    return page(
      <ReleasePicker {...{ preview, themes, submit }} action={withFile(takeReleases)} />,
      `${words.calendarIntro} ${commonWords[language].timesIn(timeZone)}`,
    );
  }
  const memory = preview.rememberedFrom;
  return page(
    <>
      {memory && (
        <Notice problem={!memory.sameName}>
          {words.remembered(memory.fileName, formatDate(dayIn(memory.usedAt, timeZone), language))}{' '}
          {memory.sameName ? words.lookOver : words.otherName}
        </Notice>
      )}
      <SeriesMatcher
        {...{ places, submit }}
        first={preview}
        readAgain={(choices) =>
          askPreview(PREVIEW, formOf({ file, choices: JSON.stringify(choices) }), language)
        }
        action={withFile(takeSeries)}
      />
    </>,
    words.seriesIntro,
  );
}
