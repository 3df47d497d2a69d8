import type { Language } from '@miradouro/domain/language';
import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { createFakePushGateway } from '../../dev/fake-push-gateway';
import { SimulatedDevice } from '../../dev/testing/simulated-device';
import { useAlerts } from '../features/alerts/use-alerts';
import { AppFrame } from '../features/navigation/app-frame';
import { ScreenStack } from '../features/navigation/screen-stack';
import { DataScope } from '../lib/data-scope';
import { ServicesContext, type Services } from '../lib/services';
import { SETTINGS } from '../lib/settings/settings';
import { notifier } from '../platform/notifications';

export interface AppOptions {
  device?: SimulatedDevice;
  language?: Language;
  services?: Partial<Services>;
}

function Screens() {
  useAlerts();
  return <ScreenStack />;
}

/** Renders routes on a simulated device, and lets its first sync finish. */
export async function renderRoutes(routesUnder, initialUrl: string, options: AppOptions) {
  const { device = new SimulatedDevice(), language = 'en', services } = options;
  const data = await device.open();
  await data.stored(SETTINGS).update((settings) => ({ ...settings, language }));
  const pushGateway = createFakePushGateway(notifier);
  const Layout = () => (
    <ServicesContext value={{ apiUrl: '/api', pushGateway, ...services }}>
      <DataScope data={data}>
        <AppFrame>
          <Screens />
        </AppFrame>
      </DataScope>
    </ServicesContext>
  );
  const view = renderRouter(routesUnder(Layout), { initialUrl });
  // The router's helper fakes Jest's timers, but the device has a clock of its own.
  jest.useRealTimers();
  await act(() => device.clock.advance());
  return { device, data, pushGateway, address: () => view.getPathnameWithParams() };
}

/** Renders one part of the app. Its links change `address()` and lead to an empty screen. */
export function renderInApp(part: ReactNode, options: AppOptions = {}) {
  const routes = { index: () => part, '[...elsewhere]': () => null };
  return renderRoutes((_layout) => ({ _layout, ...routes }), '/', options);
}
