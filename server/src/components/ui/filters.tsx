'use client';

import { Search } from 'lucide-react';
import { usePathname, useRouter, useSearchParams } from 'next/navigation';
import { useOptimistic, useTransition, type ChangeEvent, type ReactNode } from 'react';
import type { Choice } from '../form/options';
import { useHydrated } from '../use-hydrated';

interface FiltersProps {
  /** The label of the text box, whose value is the address's `q`. */
  search?: string;
  /** The first option is the default. */
  chips?: Choice;
  selects?: Choice[];
}

/** Filters a list as staff type. The choices live in the address, so Back and links keep them. */
export function Filters({ search, chips, selects = [] }: FiltersProps): ReactNode {
  const [router, path] = [useRouter(), usePathname()];
  const [query, showQuery] = useOptimistic<URLSearchParams>(useSearchParams());
  const [pending, startTransition] = useTransition();
  const disabled = !useHydrated();

  function choose({ target }: ChangeEvent<HTMLInputElement | HTMLSelectElement>): void {
    const chosen = new URLSearchParams(query);
    chosen.set(target.name, target.value);
    chosen.delete('page');
    startTransition(() => {
      showQuery(chosen);
      router.replace(`${path}?${chosen}`, { scroll: false });
    });
  }

  return (
    <div role="search" className="flex flex-wrap gap-2">
      {search && (
        <div className="relative min-w-0 flex-1 basis-64">
          <Search
            className={`absolute top-1/2 left-4 size-4.5 -translate-y-1/2 text-muted ${pending ? 'animate-pulse' : ''}`}
          />
          <input
            type="search"
            name="q"
            aria-label={search}
            placeholder={search}
            disabled={disabled}
            onChange={choose}
            value={query.get('q') ?? ''}
            className="control rounded-sheet bg-card pl-11"
          />
        </div>
      )}
      {selects.map(({ name, label, options }) => (
        <select
          key={name}
          name={name}
          aria-label={label}
          disabled={disabled}
          onChange={choose}
          value={query.get(name) ?? ''}
          className="control w-auto max-w-full rounded-sheet bg-card pl-4"
        >
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
      ))}
      {chips && (
        <div role="radiogroup" aria-label={chips.label} className="flex flex-wrap gap-2">
          {chips.options.map(({ value, label }, index) => (
            <label key={value} className="chip">
              <input
                type="radio"
                name={chips.name}
                value={value}
                disabled={disabled}
                onChange={choose}
                checked={query.has(chips.name) ? query.get(chips.name) === value : index === 0}
              />
              {label}
            </label>
          ))}
        </div>
      )}
    </div>
  );
}
