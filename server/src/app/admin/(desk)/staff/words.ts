import { defineWords } from '@miradouro/domain/language';
import { PASSWORD_LENGTH } from '../../../../lib/staff/member';

export const staffWords = defineWords({
  en: {
    intro:
      'Editors prepare drafts and answer requests. Publishers also publish, change what the public sees and manage the staff.',
    add: 'Add a person',
    addHint:
      'No e-mail is sent. Give them the password yourself; they can change it under My account.',
    added: (name: string): string => `${name} can now sign in.`,
    name: 'Name',
    email: 'E-mail',
    role: 'Role',
    password: 'Password',
    passwordHint: `At least ${PASSWORD_LENGTH.min} characters. A few unrelated words work well.`,
    you: 'you',
    disabledPill: 'Disabled',
    changeRole: 'Change role',
    reset: 'Reset password',
    resetHint: 'This signs them out everywhere. Give them the new password yourself.',
    wasReset: 'Password reset.',
    disable: 'Disable',
    disableHint:
      'They are signed out at once and cannot sign in again. Their work and its record stay.',
    disabled: 'Access disabled.',
    enable: 'Enable',
    enableHint: 'They can sign in again with the password they had.',
    enabled: 'Access enabled.',
  },
  pt: {
    intro:
      'Os editores preparam rascunhos e respondem a pedidos. Os publicadores também publicam, alteram o que o público vê e gerem a equipa.',
    add: 'Adicionar pessoa',
    addHint:
      'Não é enviado nenhum e-mail. Entregue-lhe a palavra-passe; poderá alterá-la em A minha conta.',
    added: (name) => `${name} já pode iniciar sessão.`,
    name: 'Nome',
    email: 'E-mail',
    role: 'Função',
    password: 'Palavra-passe',
    passwordHint: `Pelo menos ${PASSWORD_LENGTH.min} carateres. Algumas palavras sem relação entre si funcionam bem.`,
    you: 'a sua conta',
    disabledPill: 'Sem acesso',
    changeRole: 'Mudar função',
    reset: 'Repor palavra-passe',
    resetHint: 'Todas as sessões desta pessoa terminam. Entregue-lhe a nova palavra-passe.',
    wasReset: 'Palavra-passe reposta.',
    disable: 'Desativar',
    disableHint:
      'As sessões desta pessoa terminam de imediato e deixa de poder entrar. O seu trabalho e o respetivo registo mantêm-se.',
    disabled: 'Acesso desativado.',
    enable: 'Ativar',
    enableHint: 'Esta pessoa volta a poder entrar com a palavra-passe que tinha.',
    enabled: 'Acesso ativado.',
  },
});
