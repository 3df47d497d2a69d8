'use client';

import { defineWords, textOf } from '@miradouro/domain/language';
import { useRef, useState, type ReactNode } from 'react';
import type { Named } from '../../lib/desk/catalogue';
import { Button } from '../ui/button';
import { useHydrated } from '../use-hydrated';
import { useViewer } from '../viewer';
import { commonWords } from '../words';
import { Field } from './fields';

const pickerWords = defineWords({
  en: {
    placeholder: 'Type a name, a code or a theme',
    chosen: (count: number): string => `${count} chosen`,
    chooseAll: (count: number): string => `Choose these ${count}`,
  },
  pt: {
    placeholder: 'Escreva um nome, um código ou um tema',
    chosen: (count) => (count === 1 ? '1 escolhido' : `${count} escolhidos`),
    chooseAll: (count) => `Escolher estes ${count}`,
  },
});

interface IndicatorPickerProps {
  name: string;
  label: string;
  hint?: string;
  defaultValue: Named[];
  /** A new choice replaces the last one. */
  single?: boolean;
  optional?: boolean;
  onChoose?: (chosen: Named[]) => void;
}

/** Chooses among thousands of indicators. It lists the matches, or with no search the choices. */
export function IndicatorPicker({
  name,
  label,
  hint,
  defaultValue,
  single,
  optional = true,
  onChoose,
}: IndicatorPickerProps): ReactNode {
  const { language } = useViewer();
  const [words, common] = [pickerWords[language], commonWords[language]];
  const [chosen, setChosen] = useState(defaultValue);
  const [listed, setListed] = useState(defaultValue);
  const [remark, setRemark] = useState<string>();
  const latestText = useRef('');
  const hydrated = useHydrated();
  const chosenIds = new Set(chosen.map(({ id }) => id));
  const unchosen = listed.filter(({ id }) => !chosenIds.has(id));

  async function search(text: string): Promise<void> {
    latestText.current = text;
    const found: Named[] | undefined = text
      ? await fetch(`/admin/indicator-search?${new URLSearchParams({ q: text })}`)
          .then((response) => response.json())
          .catch(() => undefined)
      : chosen;
    if (text !== latestText.current) return;
    setListed(found ?? []);
    if (!found) setRemark(common.unreachable);
    else setRemark(text && found.length === 0 ? common.noMatches : undefined);
  }

  function choose(next: Named[]): void {
    setChosen(next);
    onChoose?.(next);
  }

  function toggle(indicator: Named): void {
    if (chosenIds.has(indicator.id)) choose(chosen.filter(({ id }) => id !== indicator.id));
    else choose(single ? [indicator] : [...chosen, indicator]);
  }

  return (
    <Field name={name} label={label} hint={hint} optional={optional}>
      {(control) => (
        <>
          <input
            {...control}
            name={undefined}
            type="search"
            autoComplete="off"
            disabled={!hydrated}
            placeholder={words.placeholder}
            onChange={(event) => search(event.target.value.trim())}
            onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
          />
          {chosen.map(({ id }) => (
            <input key={id} type="hidden" name={name} value={id} />
          ))}
          <div
            className={
              listed.length > 0 || remark ? 'rounded-icon-tile border border-hairline' : 'sr-only'
            }
          >
            <div className="flex min-h-11 flex-wrap items-center justify-between pl-3 text-sm">
              <p role="status" className="text-muted">
                {remark ?? words.chosen(chosen.length)}
              </p>
              {!single && unchosen.length > 1 && (
                <Button variant="quiet" onClick={() => choose([...chosen, ...unchosen])}>
                  {words.chooseAll(listed.length)}
                </Button>
              )}
            </div>
            <ul className="max-h-72 overflow-y-auto in-disabled:max-h-none">
              {listed.map((indicator) => (
                <li key={indicator.id} className="border-t border-hairline">
                  <label className="flex min-h-11 items-center gap-3 px-3 py-1.5 text-sm hover:bg-raised/50">
                    <input
                      type="checkbox"
                      checked={chosenIds.has(indicator.id)}
                      onChange={() => toggle(indicator)}
                      className="size-4.5 shrink-0 accent-accent"
                    />
                    <span className="min-w-0">
                      {textOf(indicator, 'name', language)}{' '}
                      <span className="text-muted">· {indicator.id}</span>
                    </span>
                  </label>
                </li>
              ))}
            </ul>
          </div>
        </>
      )}
    </Field>
  );
}
