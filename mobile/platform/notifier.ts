export interface Alert {
  id: string;
  title: string;
  body: string;
  /** Where a tap leads. */
  address: string;
}

/** The system's notifications. */
export interface Notifier {
  /** Shows the system's dialog when it is still willing to, and tells whether alerts are allowed. */
  askPermission: () => Promise<boolean>;
  /** Reports at once, and again whenever the permission may have changed. */
  watchPermission: (listener: (allowed: boolean) => void) => () => void;
  /** Absent in a browser, where no page may open the settings. */
  openSettings?: () => Promise<void>;
  /** Android lists the app's alerts in its settings under `channelName`. */
  show: (alert: Alert, channelName: string) => Promise<void>;
  onTap: (listener: (address: string) => void) => () => void;
}

export type Tap = Pick<Alert, 'id' | 'address'>;

/** A tap that starts the app is reported before anything listens, and on Android twice. */
export function createTapRelay(): { report: (tap: Tap) => void; onTap: Notifier['onTap'] } {
  let listener: ((address: string) => void) | null = null;
  let waiting: string | null = null;
  let lastId: string | null = null;
  return {
    report: ({ id, address }) => {
      if (id === lastId) return;
      lastId = id;
      if (listener) listener(address);
      else waiting = address;
    },
    onTap: (next) => {
      listener = next;
      if (waiting !== null) next(waiting);
      waiting = null;
      return () => void (listener = null);
    },
  };
}
