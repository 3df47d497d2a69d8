import { start } from './start';

start({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '/api' });
