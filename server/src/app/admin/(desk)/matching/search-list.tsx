import { formatNumber } from '@miradouro/domain/figures/format';
import { foldText } from '@miradouro/domain/text';
import { Search, SearchX } from 'lucide-react';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../../../components/ui/button';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Rows } from '../../../../components/ui/rows';
import { useViewer, useWords } from '../../../../components/viewer';
import { commonWords } from '../../../../components/words';

const PAGE_SIZE = 15;

export function SearchBox({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (text: string) => void;
}): ReactNode {
  return (
    <div className="relative min-w-0 flex-1 basis-64">
      <Search className="absolute top-1/2 left-4 size-4.5 -translate-y-1/2 text-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        onChange={(event) => onSearch(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
        className="control rounded-sheet pl-11"
      />
    </div>
  );
}

interface SearchListProps<Item> {
  label: string;
  items: Item[];
  textOf: (item: Item) => string;
  /** Controls beside the search box, which may act on all that it finds. */
  tools?: (found: Item[]) => ReactNode;
  children: (item: Item) => ReactNode;
}

/** A card's list of thousands, searched and paged in the browser. */
export function SearchList<Item>({
  label,
  items,
  textOf,
  tools,
  children,
}: SearchListProps<Item>): ReactNode {
  const words = useWords(commonWords);
  const { language } = useViewer();
  const [{ text, page }, setView] = useState({ text: '', page: 0 });
  const wanted = useDeferredValue(foldText(text));
  const texts = useMemo(() => items.map((item) => foldText(textOf(item))), [items, textOf]);
  const found = useMemo(() => {
    const terms = wanted.split(' ');
    return items.filter((_, index) => terms.every((term) => texts[index]?.includes(term)));
  }, [items, texts, wanted]);
  const first = page * PAGE_SIZE < found.length ? page * PAGE_SIZE : 0;
  const last = Math.min(first + PAGE_SIZE, found.length);
  const count = (value: number): string => formatNumber(value, 0, language);
  const turn = (step: number): void => setView({ text, page: first / PAGE_SIZE + step });

  return (
    <>
      <div className="flex flex-wrap gap-2 border-b border-hairline p-4">
        <SearchBox label={label} onSearch={(typed) => setView({ text: typed, page: 0 })} />
        {tools?.(found)}
      </div>
      {found.length === 0 && (
        <EmptyState icon={SearchX} title={words.noMatches} hint={words.noMatchesHint} />
      )}
      <Rows>{found.slice(first, last).map(children)}</Rows>
      <div
        className={
          found.length > PAGE_SIZE
            ? 'flex flex-wrap items-center gap-2 border-t border-hairline px-4 py-2'
            : 'sr-only'
        }
      >
        <p role="status" className="mr-auto text-sm text-muted tabular-nums">
          {words.range(count(Math.min(first + 1, last)), count(last), count(found.length))}
        </p>
        {found.length > PAGE_SIZE && (
          <>
            <Button disabled={first === 0} onClick={() => turn(-1)}>
              {words.previous}
            </Button>
            <Button disabled={last === found.length} onClick={() => turn(1)}>
              {words.next}
            </Button>
          </>
        )}
      </div>
    </>
  );
}
