import './platform/head-start';
import { apiUrl } from './api-url';
import { createServerGateway } from './features/alerts/server-gateway';
import { openDeviceData } from './lib/device-data';
import { registerServiceWorker } from './service-worker/register';
import { start } from './start';

start({ apiUrl, pushGateway: createServerGateway(openDeviceData(apiUrl)) });
void registerServiceWorker(apiUrl);
