import { defineWords } from '@miradouro/domain/language';

export const words = defineWords({
  en: {
    offline: 'Offline',
    showingDataFrom: (date: string) => `Offline – showing data from ${date}`,
    section: 'Offline',
    wifiOnly: 'Auto-sync on Wi-Fi only',
    waitingForWifi: 'Waiting for Wi-Fi. What you open or ask for still uses mobile data.',
    storageUsed: 'Storage used',
    storageFailing:
      'Some data could not be stored on this device. Free some space, or remove saved indicators.',
    clear: 'Clear offline data',
    clearTitle: 'Clear offline data?',
    clearMessage:
      'This removes your saved indicators and the stored catalogue. Your settings, followed themes and requests stay.',
    confirmClear: 'Clear',
    cleared: 'Offline data cleared',
  },
  pt: {
    offline: 'Sem ligação',
    showingDataFrom: (date) => `Sem ligação – a mostrar dados de ${date}`,
    section: 'Utilização offline',
    wifiOnly: 'Sincronizar só com Wi-Fi',
    waitingForWifi: 'À espera de Wi-Fi. O que abrir ou pedir continua a usar dados móveis.',
    storageUsed: 'Espaço ocupado',
    storageFailing:
      'Não foi possível guardar alguns dados neste dispositivo. Liberte espaço ou remova indicadores guardados.',
    clear: 'Limpar dados offline',
    clearTitle: 'Limpar dados offline?',
    clearMessage:
      'Remove os indicadores guardados e o catálogo. As definições, os temas seguidos e os pedidos mantêm-se.',
    confirmClear: 'Limpar',
    cleared: 'Dados offline removidos',
  },
});
