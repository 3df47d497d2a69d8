import { formatDate } from '@miradouro/domain/dates';
import type { ReactNode } from 'react';
import type { Option } from '../../../../components/form/options';
import { useViewer } from '../../../../components/viewer';
import { commonWords } from '../../../../components/words';
import type { PlannedEvent } from '../../../../lib/sources/calendar-plan';
import { fileWords } from './words';

/** The editions of one release. */
export interface Family {
  name: string;
  events: PlannedEvent[];
}

interface ReleaseFamilyProps {
  family: Family;
  themes: Option[];
  ticked: Set<PlannedEvent>;
  themeOf: (event: PlannedEvent) => string;
  onTick: (events: PlannedEvent[], checked: boolean) => void;
  onTheme: (themeId: string) => void;
}

export function ReleaseFamily({
  family,
  themes,
  ticked,
  themeOf,
  onTick,
  onTheme,
}: ReleaseFamilyProps): ReactNode {
  const { language } = useViewer();
  const [words, common] = [fileWords[language], commonWords[language]];
  const open = family.events.filter(({ outcome }) => outcome !== 'unchanged');
  const firstTicked = open.find((event) => ticked.has(event));
  const when = (day: string, time?: string): string =>
    [formatDate(day, language), time].filter(Boolean).join(', ');
  const box = (events: PlannedEvent[]): ReactNode => (
    <input
      type="checkbox"
      disabled={events.length === 0}
      checked={events.every((event) => ticked.has(event))}
      onChange={({ target }) => onTick(events, target.checked)}
      className="size-4.5 shrink-0 accent-accent"
    />
  );

  return (
    <li className="px-4 py-2">
      <div className="flex flex-wrap items-center gap-x-4">
        <label className="flex min-h-11 min-w-0 flex-1 basis-64 items-center gap-3 font-semibold">
          {box(open)}
          <span className="min-w-0">{family.name}</span>
        </label>
        {firstTicked && (
          <select
            aria-label={`${common.theme}: ${family.name}`}
            value={themeOf(firstTicked)}
            onChange={({ target }) => onTheme(target.value)}
            className="control w-64 max-w-full rounded-sheet pl-4"
          >
            <option value="">{words.chooseTheme}</option>
            {themes.map(({ value, label }) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        )}
      </div>
      <ul className="grid grid-cols-[repeat(auto-fill,minmax(min(12rem,100%),1fr))] gap-x-4 pl-7.5 text-sm">
        {family.events.map((event) => (
          <li key={event.id}>
            <label title={event.title} className="flex min-h-11 items-center gap-2.5 tabular-nums">
              {box(open.includes(event) ? [event] : [])}
              <span className="min-w-0">
                <span className="sr-only">{event.title}, </span>
                {when(event.day, event.time || event.usual?.time)}{' '}
                {event.before && (
                  <span
                    className={`block text-xs ${event.outcome === 'moved' ? 'font-semibold text-accent' : 'text-muted'}`}
                  >
                    {event.outcome === 'moved'
                      ? words.was(when(event.before.slice(0, 10), event.before.slice(11)))
                      : words.alreadyThere}
                  </span>
                )}
              </span>
            </label>
          </li>
        ))}
      </ul>
    </li>
  );
}
