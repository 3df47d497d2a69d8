import { createServerGateway } from './features/alerts/server-gateway';
import { openDeviceData } from './lib/device-data';
import { registerServiceWorker } from './service-worker/register';
import { start } from './start';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '/api';

start({ apiUrl, pushGateway: createServerGateway(openDeviceData(apiUrl)) });
void registerServiceWorker(apiUrl);
