import { defineWords } from '@miradouro/domain/language';

export const authorityWords = defineWords({
  en: {
    intro: 'How the authority presents itself in the app, in exports and in the calendar.',
    region: 'Region in Portuguese',
    regionEn: 'Region in English',
    notice: 'Label in Portuguese',
    noticeEn: 'Label in English',
    noticeHint: 'A few words beside the name, such as “Test version”.',
    contact: 'Contact',
    website: 'Website',
    licence: 'Data licence',
    timeZone: 'Time zone',
    timeZoneHint:
      'Every time on the desk is in this zone. What is already scheduled keeps its instant.',
    headline: 'Headline indicator',
    headlineHint:
      'The large figure on the app’s home screen. With none chosen, it is the first indicator.',
  },
  pt: {
    intro: 'Como a autoridade se apresenta na aplicação, nas exportações e no calendário.',
    region: 'Região em português',
    regionEn: 'Região em inglês',
    notice: 'Aviso em português',
    noticeEn: 'Aviso em inglês',
    noticeHint: 'Poucas palavras junto ao nome, como «Versão de teste».',
    contact: 'Contacto',
    website: 'Sítio web',
    licence: 'Licença dos dados',
    timeZone: 'Fuso horário',
    timeZoneHint:
      'Todas as horas da mesa estão neste fuso. O que já está agendado mantém o mesmo instante.',
    headline: 'Indicador em destaque',
    headlineHint:
      'O número grande no ecrã inicial da aplicação. Se não escolher nenhum, é o primeiro indicador.',
  },
});
