'use client';

import { use, useId, type ComponentProps, type ReactNode } from 'react';
import { useWords } from '../viewer';
import { commonWords } from '../words';
import { FieldErrors } from './form';
import type { Option } from './options';

interface OptionGroup {
  label: string;
  options: Option[];
}

interface Labelled {
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
}

interface ControlProps {
  id: string;
  name: string;
  required: boolean;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

/** Ties a label, a hint and the server's error to any control. */
export function Field(
  props: Labelled & { children: (control: ControlProps) => ReactNode },
): ReactNode {
  const { name, label, hint, optional } = props;
  const words = useWords(commonWords);
  const error = use(FieldErrors)[name];
  const id = useId();
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={id} className="text-sm font-medium">
        {label}
        {optional && <span className="font-normal text-muted"> ({words.optional})</span>}
      </label>
      {props.children({
        id,
        name,
        required: !optional,
        className: 'control',
        'aria-invalid': error !== undefined,
        'aria-describedby': `${id}-notes`,
      })}
      <div id={`${id}-notes`} className="empty:hidden">
        {error && <p className="text-sm font-medium text-failed">{error}</p>}
        {hint && <p className="text-xs text-muted">{hint}</p>}
      </div>
    </div>
  );
}

export function TextField(props: Labelled & ComponentProps<'input'>): ReactNode {
  const { name, label, hint, optional, ...input } = props;
  return (
    <Field {...{ name, label, hint, optional }}>
      {(control) => <input autoComplete="off" {...control} {...input} />}
    </Field>
  );
}

export function TextArea(props: Labelled & ComponentProps<'textarea'>): ReactNode {
  const { name, label, hint, optional, ...textarea } = props;
  return (
    <Field {...{ name, label, hint, optional }}>
      {(control) => <textarea rows={4} {...control} {...textarea} />}
    </Field>
  );
}

function drawOption(option: Option | OptionGroup, index: number): ReactNode {
  return 'options' in option ? (
    <optgroup key={index} label={option.label}>
      {option.options.map(drawOption)}
    </optgroup>
  ) : (
    <option key={option.value} value={option.value}>
      {option.label}
    </option>
  );
}

type SelectFieldProps = Labelled & ComponentProps<'select'> & { options: (Option | OptionGroup)[] };

/** With no `defaultValue`, nothing is chosen for staff. */
export function SelectField(props: SelectFieldProps): ReactNode {
  const { name, label, hint, optional, options, ...select } = props;
  const words = useWords(commonWords);
  return (
    <Field {...{ name, label, hint, optional }}>
      {(control) => (
        <select {...control} {...select}>
          {select.defaultValue === undefined && <option value="">{words.choose}</option>}
          {options.map(drawOption)}
        </select>
      )}
    </Field>
  );
}

/** Sets fields side by side where there is room. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className="grid grid-cols-[repeat(auto-fit,minmax(min(14rem,100%),1fr))] gap-4">
      {children}
    </div>
  );
}

interface BilingualFieldsProps<Name extends 'name' | 'title'> {
  name: Name;
  of?: Record<`${Name}Pt` | `${Name}En`, string>;
}

/** A Portuguese name or title, and the English one that falls back to it. */
export function BilingualFields<Name extends 'name' | 'title'>({
  name,
  of,
}: BilingualFieldsProps<Name>): ReactNode {
  const words = useWords(commonWords);
  const [pt, en] = [`${name}Pt`, `${name}En`] as const;
  return (
    <FieldRow>
      <TextField name={pt} label={words[pt]} lang="pt" defaultValue={of?.[pt]} />
      <TextField name={en} label={words[en]} lang="en" defaultValue={of?.[en]} optional />
    </FieldRow>
  );
}
