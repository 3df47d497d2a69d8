import { createContext, use } from 'react';
import type { Data } from './data';

export const DataContext = createContext<Data | null>(null);

export function useData(): Data {
  const data = use(DataContext);
  if (!data) throw new Error('A screen was rendered outside DataProvider.');
  return data;
}
