import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { Data } from './data';
import { DataContext } from './data-context';
import { createQueryClient, followCatalog } from './sync/series-queries';

/** Gives screens a data layer that is already open, and keeps it in sync while they show. */
export function DataScope({ data, children }: { data: Data; children: ReactNode }): ReactNode {
  const [queries] = useState(createQueryClient);
  useEffect(() => followCatalog(data, queries), [data, queries]);
  useEffect(() => data.sync.start(), [data]);
  return (
    <DataContext value={data}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </DataContext>
  );
}
