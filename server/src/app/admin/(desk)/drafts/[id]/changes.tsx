import { formatNumber } from '@miradouro/domain/figures/format';
import { foldText } from '@miradouro/domain/text';
import { Equal } from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../../../components/ui/empty-state';
import { Filters } from '../../../../../components/ui/filters';
import { PagedCard } from '../../../../../components/ui/paged-card';
import { Rows } from '../../../../../components/ui/rows';
import {
  aroundChanges,
  isChanged,
  type ItemReview,
  type SeriesReview,
} from '../../../../../lib/desk/draft-review';
import { pageOf, type Query } from '../../../../../lib/desk/listing';
import { ItemRow } from './item-row';
import type { Review } from './review';
import { SeriesRow } from './series-row';
import { previewWords } from './words';

const VIEWS = ['changed', 'items', 'unchanged'] as const;
// A release's series fit on one page.
const PAGE_SIZE = 50;
const MOST_OPENED = 3;
const FEW = 8;

/** All that a draft holds, a page at a time. */
export function Changes({
  desk,
  preview,
  series,
  items,
  query,
}: Review & { query: Query }): ReactNode {
  const words = previewWords[desk.language];
  const lists: Record<(typeof VIEWS)[number], (SeriesReview | ItemReview)[]> = {
    changed: series.filter(isChanged),
    items,
    unchanged: series.filter((one) => !isChanged(one)),
  };
  const views = VIEWS.filter(
    (name) => lists[name].length > 0 || (name === 'changed' && items.length === 0),
  );
  const view = views.find((name) => name === query.show) ?? views[0] ?? 'changed';
  const wanted = foldText(query.q ?? '').split(' ');
  const matches = lists[view].filter(
    ({ id, namePt, nameEn }) =>
      !query.q || wanted.every((word) => foldText(`${id} ${namePt} ${nameEn}`).includes(word)),
  );
  const { rows, paging } = pageOf(matches, query.page, PAGE_SIZE);
  const editableId = preview.draft.state === 'open' ? preview.draft.id : undefined;
  const options = views.map((value) => ({
    value,
    label: `${words.views[value]} · ${formatNumber(lists[value].length, 0, desk.language)}`,
  }));
  const chips = views.length > 1 ? { name: 'show', label: words.show, options } : undefined;
  const search = query.q || series.length + items.length > FEW ? words.search : undefined;

  return (
    <>
      {(search || chips) && <Filters search={search} chips={chips} />}
      <PagedCard
        paging={paging}
        empty={<EmptyState icon={Equal} title={words.nothing} hint={words.nothingHint} />}
      >
        <Rows>
          {rows.map((row, place) =>
            'kind' in row ? (
              <ItemRow
                key={`${row.kind} ${row.id}`}
                item={row}
                desk={desk}
                editableId={editableId}
              />
            ) : (
              <SeriesRow
                key={row.id}
                series={aroundChanges(row)}
                editableId={editableId}
                startsOpen={rows.length === 1 || (place < MOST_OPENED && row.concerns.length > 0)}
              />
            ),
          )}
        </Rows>
      </PagedCard>
    </>
  );
}
