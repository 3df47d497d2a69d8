'use client';

import { use, useId, useState, type ReactNode } from 'react';
import { FieldErrors } from '../../../../../components/form/form';
import { useWords } from '../../../../../components/viewer';
import { decisionWords } from './decision-words';

const CONFIRMATIONS = ['despiteCorrection', 'despiteRelease', 'despiteEmbargo'] as const;

/** Appears only once the server has said why it is needed, and holds only for that answer. */
function Confirmation({ name }: { name: (typeof CONFIRMATIONS)[number] }): ReactNode {
  const words = useWords(decisionWords);
  const question = use(FieldErrors)[name];
  const [confirmed, setConfirmed] = useState<string>();
  const shown = question ?? confirmed;
  const isConfirmed = confirmed !== undefined && confirmed === shown;
  const id = useId();
  return (
    <>
      <input type="hidden" name={name} value={String(isConfirmed)} />
      {shown && (
        <div className="rounded-card border-2 border-failed px-4 pt-3 pb-1 text-sm">
          <p id={id} className="whitespace-pre-line">
            {shown}
          </p>
          <label className="flex min-h-11 items-center gap-3 font-semibold">
            <input
              type="checkbox"
              checked={isConfirmed}
              aria-invalid={!isConfirmed}
              aria-describedby={id}
              onChange={({ target }) => setConfirmed(target.checked ? shown : undefined)}
              className="size-4.5 shrink-0 accent-accent"
            />
            {words[name]}
          </label>
        </div>
      )}
    </>
  );
}

export function ApprovalFields({ updatedAt }: { updatedAt: string }): ReactNode {
  // The page may be redrawn behind the dialog. What counts is the draft as it was when that opened.
  const [seenAt] = useState(updatedAt);
  return (
    <>
      <input type="hidden" name="seenAt" value={seenAt} />
      {CONFIRMATIONS.map((name) => (
        <Confirmation key={name} name={name} />
      ))}
    </>
  );
}
