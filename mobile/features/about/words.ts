import { defineWords } from '@miradouro/domain/language';

export const words = defineWords({
  en: {
    help: 'Help',
    privacy: 'Privacy',
    unsent: (count: number) => `${count} not sent`,
    shareUsage: 'Share anonymous usage counts',
    shareUsageDetail: 'Which indicators are opened and exported, never by whom.',
    about: 'About',
    tagline: 'Official regional statistics. Free, with no ads and no account.',
    authority: 'Published by',
    website: 'Website',
    contact: 'Contact',
    licence: 'Data licence',
    app: 'This app',
    version: 'Version',
    apiAddress: 'API address',
    collected: 'What is collected',
    facts: {
      device: {
        title: 'A random device ID',
        detail:
          'It is made on this device and says nothing about you. Nothing records which device read which figure.',
      },
      alerts: {
        title: 'The themes that you follow',
        detail:
          'They are kept with the device ID and your language, to send alerts. Unfollowing them all deletes that record.',
      },
      requests: {
        title: 'Your requests',
        detail:
          'They are kept with the device ID, to show you the reply. An e-mail address is optional, and is erased 90 days after the request is closed.',
      },
      usage: {
        title: 'Anonymous usage counts',
        detail:
          'Daily totals of how often each indicator is opened and exported, sent without the device ID. You can turn them off in Settings.',
      },
    },
  },
  pt: {
    help: 'Ajuda',
    privacy: 'Privacidade',
    unsent: (count) => `${count} por enviar`,
    shareUsage: 'Partilhar contagens anónimas',
    shareUsageDetail: 'Que indicadores são abertos e exportados, nunca por quem.',
    about: 'Sobre',
    tagline: 'Estatísticas oficiais da região. Gratuita, sem anúncios e sem conta.',
    authority: 'Publicado por',
    website: 'Sítio na Internet',
    contact: 'Contacto',
    licence: 'Licença dos dados',
    app: 'Esta aplicação',
    version: 'Versão',
    apiAddress: 'Endereço da API',
    collected: 'O que é recolhido',
    facts: {
      device: {
        title: 'Um identificador aleatório',
        detail:
          'É criado neste dispositivo e nada diz sobre si. Não fica registado que dispositivo consultou que dados.',
      },
      alerts: {
        title: 'Os temas que segue',
        detail:
          'Ficam associados ao identificador e ao seu idioma, para enviar alertas. Se deixar de seguir todos, o registo é apagado.',
      },
      requests: {
        title: 'Os seus pedidos',
        detail:
          'Ficam associados ao identificador, para lhe mostrar a resposta. O e-mail é opcional e é apagado 90 dias depois de o pedido ser encerrado.',
      },
      usage: {
        title: 'Contagens anónimas de utilização',
        detail:
          'Totais diários de aberturas e exportações de cada indicador, enviados sem o identificador. Pode desligá-las nas Definições.',
      },
    },
  },
});
