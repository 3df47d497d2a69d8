import { webAddressSchema } from '@miradouro/domain/api/fields';
import type { Language } from '@miradouro/domain/language';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useData } from '../../lib/data-context';
import { useServices } from '../../lib/services';
import { notifier } from '../../platform/notifications';
import { runInOneInstance } from '../../platform/single-instance';
import { deviceLanguage } from './device-language';
import { createInbox } from './inbox';
import { notePermission } from './preferences';
import { keepRegistered } from './registration';

function open(address: string): void {
  if (webAddressSchema.safeParse(address).success) void Linking.openURL(address);
  else if (/^\/(indicator|themes)\//.test(address)) router.navigate(address as Href);
}

/** Receives, shows and opens alerts for as long as the app runs. */
export function useAlerts(): void {
  const data = useData();
  const { pushGateway } = useServices();
  useEffect(() => pushGateway.onOpen(open), [pushGateway]);
  useEffect(
    () => notifier.watchPermission((allowed) => void notePermission(data, pushGateway, allowed)),
    [data, pushGateway],
  );
  useEffect(
    () =>
      runInOneInstance('alerts', () => {
        const language = (): Language => deviceLanguage(data);
        const stopRegistering = keepRegistered(data, language);
        const stopReceiving = pushGateway.onReceive(createInbox(data, notifier.show, language));
        return () => {
          stopRegistering();
          stopReceiving();
        };
      }),
    [data, pushGateway],
  );
}
