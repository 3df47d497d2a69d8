import '@expo/metro-runtime';
import { start } from '@miradouro/mobile/start';
import Constants from 'expo-constants';

// The server runs on the machine that serves the bundle, which a phone knows by its network address.
const bundleHost = Constants.expoConfig?.hostUri ?? window.location.host;
const server = new URL(`http://${bundleHost}/api`);
server.port = process.env.EXPO_PUBLIC_SERVER_PORT ?? server.port;

start({ apiUrl: server.href });
