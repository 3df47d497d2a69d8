'use client';

import { Dialog } from 'radix-ui';
import { useRef, useState, type ReactNode } from 'react';
import { Button, type ButtonVariant } from '../ui/button';
import { useHydrated } from '../use-hydrated';
import { useViewer, useWords } from '../viewer';
import { commonWords } from '../words';
import { Form, type FormProps } from './form';
import { mayDiscard } from './unsaved';

interface FormDialogProps extends Pick<
  FormProps,
  'action' | 'values' | 'needsPublisher' | 'children'
> {
  /** The words on the opening button. They also serve as title and submit, unless those are given. */
  label: string;
  icon?: ReactNode;
  variant?: ButtonVariant;
  title?: string;
  /** What will happen. */
  description: string;
  submit?: string;
}

/** A button that opens a form. With no fields, it is the confirmation before a step. */
export function FormDialog(props: FormDialogProps): ReactNode {
  const { label, icon, variant, title = label, description, submit = label, ...form } = props;
  const words = useWords(commonWords);
  const closed = !useViewer().canPublish && form.needsPublisher;
  const hydrated = useHydrated();
  const [open, setOpen] = useState(false);
  const content = useRef<HTMLDivElement>(null);
  const cancel = useRef<HTMLButtonElement>(null);

  // A second press of Enter must not confirm what has not been read.
  function focusSafely(event: Event): void {
    if (content.current?.querySelector('input:not([type=hidden]), select, textarea')) return;
    event.preventDefault();
    cancel.current?.focus();
  }

  return (
    <Dialog.Root
      open={open}
      onOpenChange={(next) => setOpen(next || !mayDiscard(content.current, words.discard))}
    >
      <Dialog.Trigger asChild>
        <Button
          variant={variant}
          disabled={closed || !hydrated}
          title={closed ? words.publishersOnly : undefined}
        >
          {icon}
          {label}
        </Button>
      </Dialog.Trigger>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-20 flex overflow-y-auto bg-scrim p-2 sm:p-6">
          <Dialog.Content
            ref={content}
            onOpenAutoFocus={focusSafely}
            className={`m-auto w-full min-w-0 rounded-sheet border border-hairline bg-card p-4 sm:p-6 ${form.children ? 'max-w-2xl' : 'max-w-md'}`}
          >
            <Dialog.Title className="font-serif text-2xl font-semibold cramped:text-lg">
              {title}
            </Dialog.Title>
            <Dialog.Description className="mt-1 mb-5 text-sm text-muted">
              {description}
            </Dialog.Description>
            <Form
              {...form}
              submit={submit}
              submitVariant={variant === 'danger' ? 'danger' : 'primary'}
              onDone={() => setOpen(false)}
              buttons={
                <Button ref={cancel} onClick={() => setOpen(false)}>
                  {words.cancel}
                </Button>
              }
            />
          </Dialog.Content>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
