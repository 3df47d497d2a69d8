import type { ReactNode } from 'react';
import type { Desk } from '../../lib/staff/visitor';
import { SpeltTimeField } from './spelt-time-field';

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
    <SpeltTimeField
      {...field}
      label={`${label} (${desk.timeZone})`}
      defaultValue={defaultValue && desk.showTime(defaultValue, 'input')}
    />
  );
}
