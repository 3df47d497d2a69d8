import { formatNumber } from '@miradouro/domain/figures/format';
import { Equal, PencilLine, Plus, ScanSearch } from 'lucide-react';
import { notFound } from 'next/navigation';
import { KeepFresh } from '../../../../../components/keep-fresh';
import { Page } from '../../../../../components/ui/page';
import { StatTile, StatTiles } from '../../../../../components/ui/stat-tile';
import { reviewItems, reviewSeries } from '../../../../../lib/desk/draft-review';
import { getDraft } from '../../../../../lib/publishing/draft-list';
import { previewDraft } from '../../../../../lib/publishing/preview';
import { staffPage } from '../../../../../lib/staff/guard';
import { draftByline, DraftPill } from '../draft-state';
import { Changes } from './changes';
import { Decisions } from './decisions';
import { EditTools } from './edit-tools';
import { EmbargoCard } from './embargo-card';
import { Notices } from './notices';
import { previewWords } from './words';

export default staffPage<{ id: string }>('editor', async (desk, { params, query }) => {
  const words = previewWords[desk.language];
  const { id } = (await getDraft(Number(params.id))) ?? notFound();
  const preview = await previewDraft(id);
  const { draft } = preview;
  const series = reviewSeries(preview);
  const isCorrection = series.some(({ concerns }) => concerns.includes('correction'));
  const review = { desk, preview, series, items: reviewItems(preview), isCorrection };
  const { values } = draft.summary ?? preview.summary;
  const toCheck = series.filter(({ concerns }) => concerns.length > 0).length;
  const count = (value: number): string => formatNumber(value, 0, desk.language);
  const intro = (
    <span className="flex flex-wrap items-center gap-2 pt-1">
      <DraftPill draft={draft} desk={desk} /> {draftByline(draft, desk)}
    </span>
  );

  return (
    <Page
      back="drafts"
      title={draft.title}
      intro={intro}
      actions={desk.canPublish && <Decisions {...review} />}
    >
      {draft.state === 'scheduled' && <KeepFresh />}
      <EmbargoCard {...review} />
      <Notices {...review} />
      <StatTiles>
        <StatTile
          icon={Plus}
          label={words.totals.new}
          value={count(values.new)}
          tint="text-accent"
        />
        <StatTile
          icon={PencilLine}
          label={words.totals.revised}
          value={count(values.revised)}
          tint="text-series-3"
        />
        <StatTile
          icon={Equal}
          label={words.totals.unchanged}
          value={count(values.unchanged)}
          tint="text-series-2"
        />
        <StatTile
          icon={ScanSearch}
          label={words.toCheck}
          value={count(toCheck)}
          tint={toCheck > 0 ? 'text-failed' : 'text-series-4'}
        />
      </StatTiles>
      <Changes {...review} query={query} />
      {draft.state === 'open' && <EditTools {...review} />}
    </Page>
  );
});
