import { defineWords } from '@miradouro/domain/language';

export const signInWords = defineWords({
  en: {
    signIn: 'Sign in',
    intro: 'For the authority’s staff. The app itself needs no account.',
    email: 'E-mail',
    password: 'Password',
    forgot: 'Forgot your password? A publisher can set a new one for you.',
    closed: 'The desk is closed',
    closedWhy:
      'The server has no AUTH_SECRET, so it cannot keep a sign-in safe. Whoever runs it must set AUTH_SECRET to a long random text, such as the one this command gives, and restart it. The public app is not affected.',
    nobody: 'Nobody can sign in yet',
    nobodyWhy:
      'Whoever runs the server adds the first publisher with this command. That person then adds the others here.',
  },
  pt: {
    signIn: 'Iniciar sessão',
    intro: 'Para a equipa da autoridade estatística. A aplicação não precisa de conta.',
    email: 'E-mail',
    password: 'Palavra-passe',
    forgot: 'Esqueceu-se da palavra-passe? Um publicador pode definir-lhe uma nova.',
    closed: 'A mesa de publicação está fechada',
    closedWhy:
      'O servidor não tem AUTH_SECRET e por isso não pode proteger as sessões. Quem o gere deve definir AUTH_SECRET com um texto longo e aleatório, como o que este comando gera, e reiniciá-lo. A aplicação pública não é afetada.',
    nobody: 'Ainda ninguém pode iniciar sessão',
    nobodyWhy:
      'Quem gere o servidor adiciona o primeiro publicador com este comando. Essa pessoa adiciona depois as outras aqui.',
  },
});
