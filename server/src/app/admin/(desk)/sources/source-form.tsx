'use client';

import { RadioTower } from 'lucide-react';
import { useOptimistic, useState, type ReactNode } from 'react';
import { TextField } from '../../../../components/form/fields';
import { Form } from '../../../../components/form/form';
import { Card } from '../../../../components/ui/card';
import { useViewer } from '../../../../components/viewer';
import type { FormResult } from '../../../../lib/desk/form-action';
import type { SeriesPreview } from '../../../../lib/sources/series-preview';
import type { Source } from '../../../../lib/sources/store';
import type { Places } from '../indicators/places';
import { askPreview, formOf } from '../matching/ask-preview';
import { ReadingSkeleton } from '../matching/reading-skeleton';
import { SeriesMatcher } from '../matching/series-matcher';
import { save } from './actions';
import { QueryFields } from './query-fields';
import { sourceWords } from './words';

const PREVIEW = '/admin/sources/preview';
const LONGEST_SUGGESTED_NAME = 80;

interface SourceFormProps {
  places: Places;
  source?: Pick<Source, 'id' | 'name' | 'query' | 'automatic'>;
}

function ModeChoice({ automatic }: { automatic: boolean }): ReactNode {
  const { language, canPublish } = useViewer();
  const words = sourceWords[language];
  const modes = [
    { value: false, label: words.reviewed, hint: words.reviewedHint },
    {
      value: true,
      label: words.automatic,
      hint: canPublish ? words.automaticHint : words.publishersOnly,
    },
  ];
  return (
    <fieldset className="grid min-w-0 gap-3 md:grid-cols-2">
      <legend className="mb-1.5 text-sm font-medium">{words.onChange}</legend>
      {modes.map(({ value, label, hint }) => (
        <label
          key={label}
          className="flex min-w-0 gap-3 rounded-card border border-hairline p-3 has-checked:border-accent has-checked:bg-raised has-enabled:cursor-pointer"
        >
          <input
            type="radio"
            name="automatic"
            value={String(value)}
            defaultChecked={value === automatic}
            disabled={value && !canPublish}
            className="mt-0.5 size-4.5 shrink-0 accent-accent"
          />
          <span className="min-w-0 font-semibold">
            {label} <span className="block text-sm font-normal text-muted">{hint}</span>
          </span>
        </label>
      ))}
    </fieldset>
  );
}

export function SourceForm({ places, source }: SourceFormProps): ReactNode {
  const { language } = useViewer();
  const words = sourceWords[language];
  const [shown, setShown] = useState<{
    query: Record<string, FormDataEntryValue>;
    preview: SeriesPreview;
  }>();
  const [isCurrent, setIsCurrent] = useState(false);
  const [fetching, showFetching] = useOptimistic(false);
  const id = source?.id.toString();
  const title = shown?.preview.series[0]?.title ?? '';

  async function preview(form: FormData): Promise<FormResult> {
    const query = Object.fromEntries(form);
    showFetching(true);
    const result = await askPreview<SeriesPreview>(PREVIEW, formOf({ id }, form), language);
    if (result.ok) setShown({ query, preview: result.preview });
    setIsCurrent(result.ok);
    return result;
  }

  return (
    <>
      <Card title={words.where} icon={RadioTower} padded>
        {/* What is saved is what was previewed, so a new address needs a new preview. */}
        <div onChange={() => setIsCurrent(false)}>
          <Form
            action={preview}
            submit={words.preview}
            submitVariant={isCurrent ? 'secondary' : 'primary'}
          >
            <QueryFields query={source?.query} />
          </Form>
        </div>
      </Card>
      {fetching && <ReadingSkeleton label={words.fetching} />}
      {shown && (
        <div hidden={fetching || !isCurrent} className="flex flex-col gap-4">
          <SeriesMatcher
            key={JSON.stringify(shown.query)}
            first={shown.preview}
            places={places}
            readAgain={(choices) =>
              askPreview(
                PREVIEW,
                formOf({ ...shown.query, id, choices: JSON.stringify(choices) }),
                language,
              )
            }
            action={(form) => save(formOf({ id, query: JSON.stringify(shown.query) }, form))}
            submit={words.save}
          >
            <TextField
              name="name"
              label={words.name}
              hint={words.nameHint}
              defaultValue={source?.name ?? (title.length <= LONGEST_SUGGESTED_NAME ? title : '')}
            />
            <ModeChoice automatic={source?.automatic ?? false} />
          </SeriesMatcher>
        </div>
      )}
    </>
  );
}
