import { createContext, use } from 'react';
import type { PushGateway } from './push-gateway';

/** What an entry point hands to the app. */
export interface Services {
  /** The server's origin followed by `/api`. */
  apiUrl: string;
  pushGateway: PushGateway;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app was rendered without its services.');
  return services;
}
