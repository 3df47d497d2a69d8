import { createServerGateway } from './features/alerts/server-gateway';
import { openDeviceData } from './lib/device-data';
import { registerServiceWorker } from './service-worker/register';
import { start } from './start';

// A phone build is told its server. The web app is served by its own.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `${window.location.origin}/api`;

start({ apiUrl, pushGateway: createServerGateway(openDeviceData(apiUrl)) });
void registerServiceWorker(apiUrl);
