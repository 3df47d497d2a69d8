import { useState, type ReactNode } from 'react';
import { FieldRow, TextArea, TextField } from '../../../../components/form/fields';
import { useWords } from '../../../../components/viewer';
import type { SourceKind, SourceQuery } from '../../../../lib/fetchers/fetchers';
import { serviceWords } from './service-words';
import { sourceWords } from './words';

export function QueryFields({ query }: { query?: SourceQuery }): ReactNode {
  const [words, services] = [useWords(sourceWords), useWords(serviceWords)];
  const [kind, setKind] = useState(query?.kind ?? 'ine');
  const { address, addressHint, filterHint } = services[kind];
  return (
    <>
      <div role="radiogroup" aria-label={words.service} className="flex flex-wrap gap-2">
        {(Object.keys(services) as SourceKind[]).map((option) => (
          <label key={option} className="chip">
            <input
              type="radio"
              name="kind"
              value={option}
              checked={kind === option}
              onChange={() => setKind(option)}
            />
            {services[option].name}
          </label>
        ))}
      </div>
      <FieldRow>
        <TextField
          name="address"
          label={address}
          hint={addressHint}
          spellCheck={false}
          defaultValue={query?.address}
        />
        {filterHint && (
          <TextArea
            name="filter"
            label={words.filter}
            hint={filterHint}
            rows={2}
            spellCheck={false}
            defaultValue={query?.filter}
            optional
          />
        )}
      </FieldRow>
    </>
  );
}
