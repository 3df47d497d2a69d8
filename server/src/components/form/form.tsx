'use client';

import { useRouter } from 'next/navigation';
import {
  createContext,
  useEffect,
  useRef,
  useState,
  useTransition,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import { toast } from 'sonner';
import type { Failure, FormAction } from '../../lib/desk/form-action';
import { Button, type ButtonVariant } from '../ui/button';
import { Notice } from '../ui/notice';
import { useHydrated } from '../use-hydrated';
import { useViewer, useWords } from '../viewer';
import { commonWords } from '../words';
import { useUnloadWarning } from './unsaved';

export const FieldErrors = createContext<Failure['fields']>({});

export interface FormProps {
  action: FormAction;
  /** What the submit button says. */
  submit: ReactNode;
  submitVariant?: ButtonVariant;
  /** Sent with the fields, such as the ID of what is edited. */
  values?: Record<string, string>;
  /** Shows the form to an editor as read-only. The action checks the role again. */
  needsPublisher?: boolean;
  /** For passwords: emptied after success, and not worth a question before leaving. */
  secret?: boolean;
  onDone?: () => void;
  /** Further buttons, after the submit button. */
  buttons?: ReactNode;
  children?: ReactNode;
}

/** The desk's one kind of form. A failure keeps what was typed, and a success is announced. */
export function Form(props: FormProps): ReactNode {
  const { action, values = {}, submitVariant = 'primary', secret, onDone } = props;
  const words = useWords(commonWords);
  const readOnly = !useViewer().canPublish && props.needsPublisher;
  const router = useRouter();
  const hydrated = useHydrated();
  const form = useRef<HTMLFormElement>(null);
  const [failure, setFailure] = useState<Failure>();
  const [unsaved, setUnsaved] = useState(false);
  const [pending, startTransition] = useTransition();

  useUnloadWarning(unsaved);
  useEffect(
    () => form.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus(),
    [failure],
  );

  // Not the form's `action`, since React empties the fields after one, even when it fails.
  function send(event: SyntheticEvent<HTMLFormElement>): void {
    event.preventDefault();
    event.stopPropagation();
    if (pending) return;
    const data = new FormData(event.currentTarget);
    setFailure(undefined);
    startTransition(async () => {
      const result = await action(data).catch((): Failure => ({
        ok: false,
        cause: 'fault',
        messages: [words.unreachable],
        fields: {},
      }));
      if (!result.ok) return setFailure(result);
      setUnsaved(false);
      if (secret) form.current?.reset();
      if (result.message) toast.success(result.message);
      onDone?.();
      if (result.goTo) {
        router.push(result.goTo);
        router.refresh();
      }
    });
  }

  return (
    <form
      ref={form}
      method="post"
      noValidate
      data-unsaved={unsaved || undefined}
      onChange={() => setUnsaved(!secret)}
      onSubmit={send}
      className="flex flex-col gap-4"
    >
      {Object.entries(values).map(([name, value]) => (
        <input key={name} type="hidden" name={name} value={value} />
      ))}
      <fieldset disabled={readOnly} className="flex min-w-0 flex-col gap-4 empty:hidden">
        <FieldErrors value={failure?.fields ?? {}}>{props.children}</FieldErrors>
      </fieldset>
      {failure && (
        <Notice problem>
          {[
            ...failure.messages,
            ...Object.keys(values).flatMap((name) => failure.fields[name] ?? []),
          ].map((message, index) => (
            <p key={index}>{message}</p>
          ))}
          {failure.cause === 'stranger' && (
            <a href="/admin/sign-in" target="_blank" className="link">
              {words.signInAgain}
            </a>
          )}
        </Notice>
      )}
      {!readOnly && (
        <div className="flex flex-wrap gap-2">
          <Button type="submit" variant={submitVariant} disabled={!hydrated} aria-busy={pending}>
            {props.submit}
          </Button>
          {props.buttons}
        </div>
      )}
    </form>
  );
}
