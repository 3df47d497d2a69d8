import { useEffect } from 'react';

/** True unless a form inside `scope` holds typed text that staff, when asked, want to keep. */
export function mayDiscard(scope: ParentNode | null, question: string): boolean {
  return !scope?.querySelector('form[data-unsaved]') || window.confirm(question);
}

export function useUnloadWarning(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
}
