import '@expo/metro-runtime';
import { openDeviceData } from '@miradouro/mobile/lib/device-data';
import { notifier } from '@miradouro/mobile/platform/notifications';
import { start } from '@miradouro/mobile/start';
import Constants from 'expo-constants';
import { createFakePushGateway } from './fake-push-gateway';

// The server runs on the machine that serves the bundle, which a phone knows by its network address.
const bundleHost = Constants.expoConfig?.hostUri ?? window.location.host;
const server = new URL(`http://${bundleHost}/api`);
server.port = process.env.EXPO_PUBLIC_SERVER_PORT ?? server.port;

// What you publish is pushed, and so is what you give to `pushGateway.emit` in the console.
const pushGateway = createFakePushGateway(notifier);
Object.assign(globalThis, { pushGateway });
void openDeviceData(server.href).then(({ changes }) =>
  changes.subscribe({ onChange: ({ items }) => void pushGateway.emit(items) }),
);

start({ apiUrl: server.href, pushGateway });
