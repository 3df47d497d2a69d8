import { useStored } from '../storage/use-stored';
import { SETTINGS, type Settings } from './settings';

export function useSettings(): Settings {
  const [settings] = useStored(SETTINGS);
  return settings;
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const [, update] = useStored(SETTINGS);
  return (changes) => void update((settings) => ({ ...settings, ...changes }));
}
