import { defineWords } from '@miradouro/domain/language';

export const words = defineWords({
  en: {
    newest: 'Newest',
    synced: (when: string) => `Synced ${when}`,
    syncing: 'Syncing…',
    notSynced: 'Not synced',
    syncFailed: 'Sync failed',
    syncNow: 'Sync now',
  },
  pt: {
    newest: 'Novidades',
    synced: (when: string) => `Sincronizado ${when}`,
    syncing: 'A sincronizar…',
    notSynced: 'Por sincronizar',
    syncFailed: 'A sincronização falhou',
    syncNow: 'Sincronizar agora',
  },
});
