import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

/** A phone hands the app its links to public pages. Each opens its indicator, as it was shared. */
export function SharedLink(): ReactNode {
  const { path, ...selection } = useLocalSearchParams<{ path: string[] }>();
  return <Redirect href={{ pathname: '/indicator/[id]', params: { ...selection, id: path[0] } }} />;
}
