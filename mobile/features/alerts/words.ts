import { defineWords } from '@miradouro/domain/language';

export const words = defineWords({
  en: {
    notifications: 'Notifications',
    kinds: { indicator: 'New indicators', publication: 'New publications', figures: 'New figures' },
    figuresDetail: 'Each time an indicator gains a period',
    followedThemes: 'Followed themes',
    noThemes: 'None yet. Follow a theme to get alerts.',
    andMore: (names: string, count: number) => `${names} and ${count} more`,
    followedHint: 'You get alerts only for the themes that you follow.',
    privacy:
      'There is no account. The server keeps these choices under a random ID, and deletes them when you follow nothing.',
    whenClosed: {
      phone:
        'While the app is closed, your phone decides when to check, so an alert can be 15 minutes late or more.',
      browser:
        'Alerts arrive while Miradouro is open in a tab. Any that you miss arrive on your next visit.',
    },
    follow: 'Follow theme',
    following: 'Following',
    followingSpoken: 'Following theme',
    followed: (theme: string) => `Following ${theme}`,
    followedOffline: (theme: string) => `Following ${theme}. Alerts start once you are online.`,
    followedBlocked: (theme: string) => `Following ${theme}, but notifications are off.`,
    unfollowed: (theme: string) => `No longer following ${theme}`,
    promptTitle: (theme: string) => `Get alerts for ${theme}?`,
    promptWhat: 'Hear of it as it comes out',
    promptWhatDetail: 'One alert for each new item. Choose which kinds in Settings.',
    promptWhen: 'Straight from the source',
    promptPrivacy: 'Anonymous',
    promptNext: 'Next, you may be asked to allow notifications.',
    continue: 'Continue',
    notNow: 'Not now',
    blocked: 'Notifications are off for Miradouro, so no alerts can arrive.',
    enable: 'Enable in system settings',
    browserSteps: [
      'Select the icon at the start of the address bar, and open the site’s settings or permissions.',
      'Set Notifications to Allow, and come back here.',
    ],
    browserNote:
      'On an iPhone or iPad, first choose Share › Add to Home Screen, and open Miradouro from there.',
    askAgain: 'Ask again',
    stillBlocked: 'The browser still blocks notifications.',
    alertTitles: {
      indicator: 'New indicator',
      publication: 'New publication',
      figures: 'New figures',
    },
    summaryTitle: (count: number) => `${count} updates`,
  },
  pt: {
    notifications: 'Notificações',
    kinds: {
      indicator: 'Novos indicadores',
      publication: 'Novas publicações',
      figures: 'Novos valores',
    },
    figuresDetail: 'Sempre que um indicador tem um novo período',
    followedThemes: 'Temas seguidos',
    noThemes: 'Ainda nenhum. Siga um tema para receber alertas.',
    andMore: (names, count) => `${names} e mais ${count}`,
    followedHint: 'Só recebe alertas dos temas que segue.',
    privacy:
      'Não há conta. O servidor guarda estas escolhas com um identificador aleatório e apaga-as quando deixar de seguir todos os temas.',
    whenClosed: {
      phone:
        'Com a aplicação fechada, é o telemóvel que decide quando verificar, e um alerta pode demorar 15 minutos ou mais.',
      browser:
        'Os alertas chegam enquanto o Miradouro estiver aberto num separador. Os que perder chegam na visita seguinte.',
    },
    follow: 'Seguir tema',
    following: 'A seguir',
    followingSpoken: 'A seguir o tema',
    followed: (theme) => `Passou a seguir ${theme}`,
    followedOffline: (theme) =>
      `Passou a seguir ${theme}. Os alertas começam quando tiver ligação.`,
    followedBlocked: (theme) => `Passou a seguir ${theme}, mas as notificações estão desativadas.`,
    unfollowed: (theme) => `Deixou de seguir ${theme}`,
    promptTitle: (theme) => `Receber alertas de ${theme}?`,
    promptWhat: 'Saiba logo que sair',
    promptWhatDetail: 'Um alerta por cada novidade. Escolha os tipos nas Definições.',
    promptWhen: 'Diretamente da fonte',
    promptPrivacy: 'Anónimo',
    promptNext: 'A seguir, poderá ter de autorizar as notificações.',
    continue: 'Continuar',
    notNow: 'Agora não',
    blocked: 'As notificações do Miradouro estão desativadas, pelo que não recebe alertas.',
    enable: 'Ativar nas definições do sistema',
    browserSteps: [
      'Selecione o ícone no início da barra de endereço e abra as definições ou autorizações do site.',
      'Em Notificações, escolha Permitir e volte aqui.',
    ],
    browserNote:
      'Num iPhone ou iPad, escolha primeiro Partilhar › Adicionar ao ecrã principal e abra o Miradouro a partir daí.',
    askAgain: 'Pedir novamente',
    stillBlocked: 'O navegador continua a bloquear as notificações.',
    alertTitles: {
      indicator: 'Novo indicador',
      publication: 'Nova publicação',
      figures: 'Novos valores',
    },
    summaryTitle: (count) => `${count} novidades`,
  },
});
