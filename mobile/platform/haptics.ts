import { selectionAsync } from 'expo-haptics';

/** The light tap that confirms a gesture. */
export function tick(): void {
  void selectionAsync();
}
