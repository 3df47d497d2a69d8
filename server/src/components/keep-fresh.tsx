'use client';

import { useRouter } from 'next/navigation';
import { useEffect } from 'react';

/** Redraws the page when anything is published, for staff who watch a release go out. */
export function KeepFresh(): null {
  const router = useRouter();
  useEffect(() => {
    let changes: EventSource | undefined;
    // A browser allows six connections to a site, so a tab that is out of sight gives up its own.
    function follow(): void {
      changes?.close();
      if (document.hidden) return;
      changes = new EventSource('/api/changes');
      changes.onmessage = () => router.refresh();
    }
    follow();
    document.addEventListener('visibilitychange', follow);
    return () => {
      document.removeEventListener('visibilitychange', follow);
      changes?.close();
    };
  }, [router]);
  return null;
}
