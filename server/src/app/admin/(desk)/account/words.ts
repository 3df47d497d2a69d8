import { defineWords } from '@miradouro/domain/language';

export const accountWords = defineWords({
  en: {
    refused: 'That page is for publishers. Ask one of them if your role should change.',
    changePassword: 'Change password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    repeatPassword: 'Repeat the new password',
    different: 'This differs from the new password.',
    changed: 'Password changed. You were signed out everywhere else.',
  },
  pt: {
    refused: 'Essa página é para publicadores. Fale com um deles se a sua função dever mudar.',
    changePassword: 'Alterar palavra-passe',
    currentPassword: 'Palavra-passe atual',
    newPassword: 'Nova palavra-passe',
    repeatPassword: 'Repita a nova palavra-passe',
    different: 'É diferente da nova palavra-passe.',
    changed: 'Palavra-passe alterada. As suas outras sessões foram terminadas.',
  },
});
