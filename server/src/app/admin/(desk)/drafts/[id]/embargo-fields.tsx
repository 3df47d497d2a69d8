import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { SelectField } from '../../../../../components/form/fields';
import { TimeField } from '../../../../../components/form/time-field';
import { decisionWords } from './decision-words';
import { ReleaseLines } from './release-lines';
import type { Review } from './review';

type When = 'own' | 'release' | 'time';

const RELEASES_OFFERED = 200;

function Choice({
  value,
  chosen,
  label,
  children,
}: {
  value: When;
  chosen: When;
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="group rounded-card border border-hairline has-[[type=radio]:checked]:border-accent">
      <label className="flex min-h-12 cursor-pointer items-center gap-3 px-4 py-2 font-semibold">
        <input
          type="radio"
          name="when"
          value={value}
          defaultChecked={value === chosen}
          className="size-4.5 shrink-0 accent-accent"
        />
        {label}
      </label>
      <div className="hidden px-4 pb-4 group-has-[[type=radio]:checked]:block sm:pl-11.5">
        {children}
      </div>
    </div>
  );
}

function preselected({ draft, releasesAhead }: Review['preview']): When {
  if (draft.state === 'scheduled') return draft.releaseId ? 'release' : 'time';
  return releasesAhead.length > 0 ? 'own' : 'time';
}

export function EmbargoFields({ desk, preview }: Review): ReactNode {
  const { language, showTime } = desk;
  const words = decisionWords[language];
  const { draft, releasesAhead } = preview;
  const { releases, now } = preview.structure.before;
  const options = [...releases.values()]
    .filter(({ scheduledAt, state }) => scheduledAt > now && state !== 'published')
    .filter(({ id }, place) => place < RELEASES_OFFERED || id === draft.releaseId)
    .map((release) => ({
      value: release.id,
      label: `${showTime(release.scheduledAt)} · ${textOf(release, 'title', language)}`,
    }));
  const chosen = preselected(preview);
  const tiedTo = options.find(({ value }) => value === draft.releaseId)?.value;
  return (
    <div role="radiogroup" aria-label={words.when} className="flex flex-col gap-2">
      {releasesAhead.length > 0 && (
        <Choice value="own" chosen={chosen} label={words.withOwn(releasesAhead.length)}>
          <p className="flex flex-col gap-1 text-sm text-muted">
            <ReleaseLines desk={desk} preview={preview} />
            {releasesAhead.length > 1 ? words.splitHint : words.followsRelease}
          </p>
        </Choice>
      )}
      <Choice value="time" chosen={chosen} label={words.atTime}>
        <TimeField
          desk={desk}
          name="at"
          label={words.time}
          hint={words.keepsTime}
          defaultValue={draft.dueAt ?? undefined}
        />
      </Choice>
      {options.length > 0 && (
        <Choice value="release" chosen={chosen} label={words.withOther}>
          <SelectField
            name="releaseId"
            label={words.release}
            hint={words.followsRelease}
            options={options}
            defaultValue={tiedTo}
          />
        </Choice>
      )}
    </div>
  );
}
