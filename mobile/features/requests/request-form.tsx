import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { Controller, useController, useForm, type Control } from 'react-hook-form';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { TextField, type TextFieldProps } from '../../components/text-field';
import { useData } from '../../lib/data-context';
import { useWords } from '../../lib/i18n/language';
import type { RequestFields } from '../../lib/sync/request-queue';
import { DRAFTS, EMPTY_DRAFT, formSchema, withDraft, type Draft } from './draft';
import { ThemeField } from './theme-field';
import { words } from './words';

interface FieldProps extends Partial<TextFieldProps> {
  control: Control<Draft, unknown, RequestFields>;
  name: 'title' | 'description' | 'email';
}

function Field({ control, name, ...input }: FieldProps): ReactNode {
  const say = useWords(words);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...input}
      ref={ref}
      label={say[name]}
      hint={say[`${name}Hint`]}
      error={error && say.errors[error.type === 'duplicate' ? 'duplicate' : name]}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

interface RequestFormProps {
  /** `NEW_REQUEST`, or the ID of a failed request to edit. */
  draftKey: string;
  /** From a search that found nothing. */
  suggestedTitle: string;
  onSubmitted: (localId: string) => void;
}

export function RequestForm({
  draftKey,
  suggestedTitle,
  onSubmitted,
}: RequestFormProps): ReactNode {
  const say = useWords(words);
  const { requests, stored } = useData();
  const drafts = stored(DRAFTS);
  const draft = drafts.store.getState()[draftKey];
  const failed = requests.store.getState().get(draftKey)?.request;
  const earlierText = draft ?? (failed ? { ...failed, email: failed.email ?? '' } : EMPTY_DRAFT);
  const { control, formState, handleSubmit, reset, setError, subscribe } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: suggestedTitle ? { ...EMPTY_DRAFT, title: suggestedTitle } : earlierText,
  });
  const { defaultValues, errors, isDirty } = formState;
  const hidesDraft = draft && !isDirty && draft.title !== defaultValues?.title;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === 'change') void drafts.update(withDraft(draftKey, values));
        },
      }),
    [draftKey, drafts, subscribe],
  );

  const send = handleSubmit(async (fields) => {
    const result = await requests.submit(fields, draftKey);
    if ('localId' in result) {
      if (!hidesDraft) void drafts.update(withDraft(draftKey, EMPTY_DRAFT));
      onSubmitted(result.localId);
    } else if (result.problem === 'duplicate') {
      setError('title', { type: 'duplicate' }, { shouldFocus: true });
    } else {
      setError('root', { type: 'storage' });
    }
  });

  return (
    <>
      {hidesDraft && (
        <Notice
          icon="pencil"
          message={say.otherDraft}
          action={{ label: say.continueDraft, onPress: () => reset(draft) }}
        />
      )}
      <Field control={control} name="title" aria-required />
      <Field control={control} name="description" multiline />
      <Controller
        control={control}
        name="themeId"
        render={({ field }) => <ThemeField value={field.value} onChange={field.onChange} />}
      />
      <Field
        control={control}
        name="email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void send()}
      />
      {errors.root && <Notice icon="database" tone="failed" message={say.errors.storage} />}
      <Button wide kind="primary" icon="send" label={say.send} onPress={() => void send()} />
    </>
  );
}
