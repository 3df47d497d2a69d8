import type { Periodicity } from '@miradouro/domain/figures/period';
import { textOf } from '@miradouro/domain/language';
import { useRef, useState, type ReactNode } from 'react';
import { useViewer } from '../../../../components/viewer';
import { commonWords } from '../../../../components/words';
import { indicatorWords } from '../indicators/words';
import { TargetFigure } from './figures';
import type { Target } from './pick';
import { SearchBox } from './search-list';
import { matchingWords } from './words';

interface IndicatorSearchProps {
  periodicity: Periodicity;
  onChoose: (target: Target) => void;
}

export function IndicatorSearch({ periodicity, onChoose }: IndicatorSearchProps): ReactNode {
  const { language } = useViewer();
  const [words, common, indicator] = [
    matchingWords[language],
    commonWords[language],
    indicatorWords[language],
  ];
  const [{ found, remark }, setResult] = useState({
    found: [] as Target[],
    remark: words.searchHint,
  });
  const latestText = useRef('');
  const fits = (target: Target): boolean => target.periodicity === periodicity;

  async function search(text: string): Promise<void> {
    latestText.current = text;
    const targets: Target[] | undefined = await fetch(
      `/admin/matching/indicators?${new URLSearchParams({ q: text })}`,
    )
      .then((response) => response.json())
      .catch(() => undefined);
    if (text !== latestText.current) return;
    if (!targets) return setResult({ found: [], remark: common.unreachable });
    setResult({
      found: targets.sort((a, b) => Number(fits(b)) - Number(fits(a))),
      remark: targets.length > 0 ? common.indicatorCount(targets.length) : words.noIndicator,
    });
  }

  return (
    <>
      <div className="flex">
        <SearchBox label={indicator.search} onSearch={search} />
      </div>
      <p role="status" className="text-sm text-muted">
        {remark}
      </p>
      <ul className="-mx-2 divide-y divide-hairline empty:hidden">
        {found.map((target) => (
          <li key={target.id}>
            <button
              type="button"
              disabled={!fits(target)}
              onClick={() => onChoose(target)}
              className="w-full cursor-pointer rounded-icon-tile px-2 py-2.5 text-left enabled:hover:bg-raised disabled:cursor-not-allowed disabled:text-muted"
            >
              <span className="font-semibold">{textOf(target, 'name', language)}</span>{' '}
              <span className="text-sm text-muted">· {target.id}</span>{' '}
              {fits(target) ? (
                <TargetFigure target={target} />
              ) : (
                <span className="block text-sm">
                  {words.otherPeriodicity(indicator.periodicities[target.periodicity])}
                </span>
              )}
            </button>
          </li>
        ))}
      </ul>
    </>
  );
}
