import type { Dependencies } from '../lib/data';

export const watchStorage: Dependencies['watchStorage'] = (listener) => {
  window.addEventListener('storage', ({ key }) => {
    // The event's own value may be older than what this tab has written since.
    if (key !== null) listener(key, localStorage.getItem(key));
  });
};
