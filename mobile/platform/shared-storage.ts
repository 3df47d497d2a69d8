import type { Dependencies } from '../lib/data';

/** On a phone, nothing else writes to the app's storage. */
export const watchStorage: Dependencies['watchStorage'] = undefined;
