import type { Release } from '@miradouro/domain/api/releases';
import { useEffect, useMemo, useState } from 'react';
import { useReleases } from '../../lib/sync/hooks';
import { upcomingReleases } from './schedule';

// One long timer would run late, since timers stand still while a device sleeps.
const CHECK_MS = 5000;

/** Null until the calendar has reached the device. A release leaves when its time comes. */
export function useUpcoming(): Release[] | null {
  const releases = useReleases();
  const [now, setNow] = useState(Date.now);
  const upcoming = useMemo(() => releases && upcomingReleases(releases, now), [releases, now]);
  const next = upcoming?.[0]?.scheduledAt;
  useEffect(() => {
    if (!next) return;
    const timer = setInterval(() => {
      if (Date.now() >= Date.parse(next)) setNow(Date.now());
    }, CHECK_MS);
    return () => clearInterval(timer);
  }, [next]);
  return upcoming;
}
