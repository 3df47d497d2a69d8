import { CalendarCheck, CalendarDays } from 'lucide-react';
import { useMemo, useState, type ReactNode } from 'react';
import { FieldRow, SelectField, TextField } from '../../../../components/form/fields';
import { Form } from '../../../../components/form/form';
import type { Option } from '../../../../components/form/options';
import { Button } from '../../../../components/ui/button';
import { Card } from '../../../../components/ui/card';
import { useWords } from '../../../../components/viewer';
import type { FormAction } from '../../../../lib/desk/form-action';
import type { CalendarPreview, PlannedEvent } from '../../../../lib/sources/calendar-plan';
import { Notices } from '../matching/notices';
import { SearchList } from '../matching/search-list';
import { ReleaseFamily, type Family } from './release-family';
import { fileWords } from './words';

interface ReleasePickerProps {
  preview: CalendarPreview;
  themes: Option[];
  action: FormAction;
  submit: string;
}

const isOpen = ({ outcome }: PlannedEvent): boolean => outcome !== 'unchanged';
const searchText = ({ events }: Family): string => events.map(({ title }) => title).join(' ');

function familiesOf(events: PlannedEvent[]): Family[] {
  const byName = new Map<string, PlannedEvent[]>();
  for (const event of events)
    byName.set(event.family, [...(byName.get(event.family) ?? []), event]);
  return [...byName]
    .map(([name, members]) => ({ name, events: members }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function ReleasePicker({
  preview: { events, notices },
  themes,
  ...form
}: ReleasePickerProps): ReactNode {
  const words = useWords(fileWords);
  const pastCount = events.filter(({ isPast }) => isPast).length;
  const [withPast, setWithPast] = useState(pastCount === events.length);
  const [ticked, setTicked] = useState(
    () => new Set(events.filter((event) => event.usual && !event.isPast)),
  );
  const [familyThemes, setFamilyThemes] = useState(new Map<string, string>());
  const [commonTheme, setCommonTheme] = useState('');

  const shown = useMemo(
    () => events.filter(({ isPast }) => withPast || !isPast),
    [events, withPast],
  );
  const families = useMemo(() => familiesOf(shown), [shown]);
  const picked = shown.filter((event) => isOpen(event) && ticked.has(event));
  const ownTheme = ({ family, usual }: PlannedEvent): string =>
    familyThemes.get(family) ?? usual?.themeId ?? '';
  const themeOf = (event: PlannedEvent): string => ownTheme(event) || commonTheme;
  const moved = picked.filter(({ outcome }) => outcome === 'moved').length;
  const idle = shown.some(isOpen) ? words.tickHint : words.nothingNew;

  function tick(some: PlannedEvent[], checked: boolean): void {
    setTicked(
      new Set(
        checked ? [...ticked, ...some] : [...ticked].filter((event) => !some.includes(event)),
      ),
    );
  }

  function tools(found: Family[]): ReactNode {
    const open = found.flatMap((family) => family.events).filter(isOpen);
    const allTicked = open.every((event) => ticked.has(event));
    return (
      <>
        {pastCount > 0 && (
          <label className="chip">
            <input type="checkbox" checked={withPast} onChange={() => setWithPast(!withPast)} />
            {words.withPast(pastCount)}
          </label>
        )}
        {open.length > 0 && (
          <Button onClick={() => tick(open, !allTicked)}>
            {allTicked ? words.untickAll : words.tickAll}
          </Button>
        )}
      </>
    );
  }

  return (
    <>
      <Notices notices={notices} />
      <Card title={words.chosenReleases} icon={CalendarCheck} padded>
        <p role="status" className={picked.length > 0 ? 'font-semibold' : 'text-sm text-muted'}>
          {picked.length > 0 ? words.tally(picked.length - moved, moved) : idle}
        </p>
        <div hidden={picked.length === 0}>
          <Form
            {...form}
            values={{
              themes: JSON.stringify(
                Object.fromEntries(picked.map((event) => [event.id, themeOf(event)])),
              ),
            }}
          >
            <FieldRow>
              {!picked.every(ownTheme) && (
                <SelectField
                  name="commonTheme"
                  label={words.commonTheme}
                  hint={words.commonThemeHint}
                  options={themes}
                  value={commonTheme}
                  onChange={({ target }) => setCommonTheme(target.value)}
                />
              )}
              {picked.some(({ time, usual }) => !time && !usual) && (
                <TextField name="time" type="time" label={words.time} hint={words.timeHint} />
              )}
            </FieldRow>
          </Form>
        </div>
      </Card>
      <Card title={words.foundReleases(events.length)} icon={CalendarDays}>
        <SearchList label={words.searchReleases} items={families} textOf={searchText} tools={tools}>
          {(family) => (
            <ReleaseFamily
              key={family.name}
              {...{ family, themes, themeOf, ticked }}
              onTick={tick}
              onTheme={(themeId) =>
                setFamilyThemes(new Map(familyThemes).set(family.name, themeId))
              }
            />
          )}
        </SearchList>
      </Card>
    </>
  );
}
