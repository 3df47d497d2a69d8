import type { ReactNode } from 'react';
import { SnackbarHost } from '../../components/snackbar';
import { useSettings } from '../../lib/settings/use-settings';
import { LookProvider } from '../../lib/theme/look-provider';

/** What every screen needs around it, once the data layer is there. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <LookProvider settings={useSettings()}>
      {children}
      <SnackbarHost />
    </LookProvider>
  );
}
