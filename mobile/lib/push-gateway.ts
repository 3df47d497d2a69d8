import type { Announcement } from '@miradouro/domain/api/alerts';

export type ReceiveHandler = (items: Announcement[]) => Promise<void>;

/** How alerts reach the device. `onReceive` and `onOpen` return a function that unsubscribes. */
export interface PushGateway {
  /** Asks for permission. Gives the device's push token, or null when permission is denied. */
  register(): Promise<string | null>;
  /** Items may come twice, or for a theme that is not followed: the handler sorts them out. */
  onReceive(handler: ReceiveHandler): () => void;
  /** Gives where a tapped alert leads: an address in the app, or a publication's on the web. */
  onOpen(handler: (address: string) => void): () => void;
}
