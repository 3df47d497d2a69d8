import type { TimeOfDay } from '@miradouro/domain/design/skies';
import { useSyncExternalStore } from 'react';

function timeOfDay(): TimeOfDay {
  const hour = new Date().getHours();
  if (hour < 6 || hour >= 21) return 'night';
  if (hour < 9) return 'dawn';
  return hour < 17 ? 'day' : 'dusk';
}

function everyMinute(onChange: () => void): () => void {
  const timer = setInterval(onChange, 60_000);
  return () => clearInterval(timer);
}

export function useTimeOfDay(): TimeOfDay {
  return useSyncExternalStore(everyMinute, timeOfDay);
}
