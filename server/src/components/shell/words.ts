import { defineWords } from '@miradouro/domain/language';

export const shellWords = defineWords({
  en: {
    skip: 'Skip to the content',
    menu: 'Menu',
    groups: {
      work: 'Day to day',
      catalogue: 'Catalogue',
      records: 'Records',
      settings: 'Settings',
    },
    roles: { editor: 'Editor', publisher: 'Publisher' },
    account: 'My account',
    signOut: 'Sign out',
    appearance: 'Switch between light and dark',
    failed: 'This page could not be shown',
    failedHint: 'Try again, and if it keeps failing, tell whoever runs the server.',
    retry: 'Try again',
    missing: 'There is nothing here',
    missingHint: 'It may have been removed, or the address may be mistyped.',
    toOverview: 'Go to the overview',
  },
  pt: {
    skip: 'Saltar para o conteúdo',
    menu: 'Menu',
    groups: {
      work: 'Dia a dia',
      catalogue: 'Catálogo',
      records: 'Registos',
      settings: 'Definições',
    },
    roles: { editor: 'Editor', publisher: 'Publicador' },
    account: 'A minha conta',
    signOut: 'Terminar sessão',
    appearance: 'Alternar entre claro e escuro',
    failed: 'Não foi possível mostrar esta página',
    failedHint: 'Tente de novo e, se continuar a falhar, avise quem gere o servidor.',
    retry: 'Tentar de novo',
    missing: 'Não há nada aqui',
    missingHint: 'Pode ter sido removido, ou o endereço pode estar mal escrito.',
    toOverview: 'Ir para o resumo',
  },
});
