import { useEffect, useState, type ReactNode } from 'react';
import type { Data } from './data';
import { DataScope } from './data-scope';
import { openDeviceData } from './device-data';
import { useServices } from './services';

/** Renders once the disk is read, so the first frame has the settings and the stored catalog. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl } = useServices();
  const [data, setData] = useState<Data | null>(null);
  useEffect(() => void openDeviceData(apiUrl).then(setData), [apiUrl]);
  return data && <DataScope data={data}>{children}</DataScope>;
}
