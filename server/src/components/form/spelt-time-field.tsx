'use client';

import { formatWeekday, spellDate } from '@miradouro/domain/dates';
import { useState, type ReactNode } from 'react';
import { useViewer } from '../viewer';
import { Field } from './fields';

interface SpeltTimeFieldProps {
  name: string;
  label: string;
  hint?: string;
  defaultValue?: string;
}

/** Repeats the time in words, since a browser may put the month first or use a 12-hour clock. */
export function SpeltTimeField({ defaultValue, ...field }: SpeltTimeFieldProps): ReactNode {
  const { language } = useViewer();
  const [time = defaultValue, setTime] = useState<string>();
  return (
    <Field {...field}>
      {(control) => (
        <>
          <input
            {...control}
            type="datetime-local"
            // Without a last day, browsers wait for a year of six digits.
            max="2199-12-31T23:59"
            defaultValue={defaultValue}
            onChange={(event) => setTime(event.target.value)}
          />
          {time && (
            <p className="text-sm font-medium">
              {`${formatWeekday(time, language)}, ${spellDate(time, language)}, ${time.slice(-5)}`}
            </p>
          )}
        </>
      )}
    </Field>
  );
}
