import type { ReactNode } from 'react';
import type { Desk } from '../../lib/staff/visitor';
import { TextField } from './fields';

interface TimeFieldProps {
  desk: Desk;
  name: string;
  label: string;
  hint?: string;
  defaultValue?: Date | string;
}

/** A day and a time in the authority's zone, which its label names. Read it with `localTimeField`. */
export function TimeField({ desk, label, defaultValue, ...field }: TimeFieldProps): ReactNode {
  return (
    <TextField
      {...field}
      type="datetime-local"
      // Without a last day, browsers wait for a year of six digits.
      max="2199-12-31T23:59"
      label={`${label} (${desk.timeZone})`}
      defaultValue={defaultValue && desk.showTime(defaultValue, 'input')}
    />
  );
}
