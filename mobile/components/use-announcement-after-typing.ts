import { useEffect } from 'react';
import { announce } from '../platform/announce';

const PAUSE_IN_TYPING_MS = 800;

export function useAnnouncementAfterTyping(message: string | null): void {
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => announce(message), PAUSE_IN_TYPING_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
