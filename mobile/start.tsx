import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ServicesContext, type Services } from './lib/services';

const routes = require.context('./app');

export function start(services: Services): void {
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
