import { useEffect } from 'react';
import { useWords } from '../viewer';
import { commonWords } from '../words';

/** True unless a form inside `scope` holds typed text that staff, when asked, want to keep. */
export function mayDiscard(scope: ParentNode | null, question: string): boolean {
  return !scope?.querySelector('form[data-unsaved]') || window.confirm(question);
}

export function useUnloadWarning(unsaved: boolean): void {
  const question = useWords(commonWords).discard;
  useEffect(() => {
    if (!unsaved) return;
    const listening = new AbortController();
    const options = { signal: listening.signal };
    // The browser's Back button unloads nothing while it stays inside the desk.
    function askOnBack(event: NavigateEvent): void {
      const canAsk = event.navigationType === 'traverse' && event.cancelable;
      if (canAsk && !window.confirm(question)) event.preventDefault();
    }
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    window.navigation?.addEventListener('navigate', askOnBack, options);
    return () => listening.abort();
  }, [unsaved, question]);
}
