import { defineWords } from '@miradouro/domain/language';
import { speaker } from '../readers/words';

export const sayOfFetch = speaker(
  defineWords({
    en: {
      notAnAddress: 'Paste a whole address, starting with https:// and with no password in it.',
      badFilter: 'Write each filter as name=value, one on each line.',
      badQuery: 'Paste the whole JSON query that the site shows for the table, from { to }.',
      privateAddress: (host: string) =>
        `${host} is on a private network, so it was not contacted. Whoever runs this server can allow it in SOURCE_ALLOWED_HOSTS.`,
      unreachable: (host: string, cause: string) =>
        `${host} could not be reached (${cause}). Check the address.`,
      tooSlow: (host: string, seconds: number) =>
        `${host} did not answer in full within ${seconds} seconds.`,
      tooLarge: (megabytes: number) =>
        `The reply is larger than the limit of ${megabytes} MB. Ask for fewer series.`,
      cutOff: (host: string) => `The reply from ${host} was cut off or damaged.`,
      tooManyRedirects: (host: string) => `${host} redirects too many times.`,
      unsafeRedirect: (host: string) =>
        `${host} redirects to an address that is not safe to follow.`,
      throttled: (host: string, minutes: number) =>
        `${host} asked us to wait, and will not be called for ${minutes} min.`,
      status: (host: string, status: number) =>
        `${host} answered with status ${status} instead of data.`,
      advice: {
        400: 'Check the code and the filters.',
        401: 'It asks for a sign-in, and only public data can be followed.',
        403: 'It may be closed to the public, or too many figures were asked for.',
        404: 'Check the address: the table may have moved.',
        413: 'Too many figures were asked for. Add a filter.',
      } as Record<number, string>,
      tryLater: 'The fault may pass by itself.',
    },
    pt: {
      notAnAddress: 'Cole um endereço completo, a começar por https:// e sem palavra-passe.',
      badFilter: 'Escreva cada filtro como nome=valor, um em cada linha.',
      badQuery: 'Cole toda a consulta JSON que o sítio mostra para o quadro, de { a }.',
      privateAddress: (host) =>
        `${host} está numa rede privada, pelo que não foi contactado. Quem gere este servidor pode autorizá-lo em SOURCE_ALLOWED_HOSTS.`,
      unreachable: (host, cause) =>
        `Não foi possível contactar ${host} (${cause}). Verifique o endereço.`,
      tooSlow: (host, seconds) => `${host} não concluiu a resposta em ${seconds} segundos.`,
      tooLarge: (megabytes) => `A resposta excede o limite de ${megabytes} MB. Peça menos séries.`,
      cutOff: (host) => `A resposta de ${host} chegou cortada ou danificada.`,
      tooManyRedirects: (host) => `${host} redireciona demasiadas vezes.`,
      unsafeRedirect: (host) => `${host} redireciona para um endereço que não é seguro seguir.`,
      throttled: (host, minutes) =>
        `${host} pediu para aguardar e não será contactado durante ${minutes} min.`,
      status: (host, status) => `${host} respondeu com o estado ${status} em vez de dados.`,
      advice: {
        400: 'Verifique o código e os filtros.',
        401: 'Exige autenticação, e só é possível seguir dados públicos.',
        403: 'Pode estar fechado ao público, ou foram pedidos demasiados valores.',
        404: 'Verifique o endereço: o quadro pode ter mudado de lugar.',
        413: 'Foram pedidos demasiados valores. Acrescente um filtro.',
      },
      tryLater: 'A falha pode ser passageira.',
    },
  }),
);
