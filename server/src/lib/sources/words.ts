import { defineWords } from '@miradouro/domain/language';
import { speaker } from '../readers/words';

export const sayOfSeries = speaker(
  defineWords({
    en: {
      isCalendar: 'This is a calendar and has no figures. Download it, and drop it on Drafts.',
      nothingChosen: 'Choose at least one series.',
      previewIsOld: 'A chosen series is no longer there. Look at the preview again.',
      matchedTwice: (id: string) => `Two series are matched to "${id}". Keep one of them.`,
      answerSigns: (series: string) => `Say what the unknown signs mean in "${series}".`,
      matchIsGone: (id: string) =>
        `The series that was matched to "${id}" is not here. If its heading has changed, choose it again.`,
      tooManySeries: (count: number) =>
        `Only the first ${count} series are listed. For the others, ask the publisher for fewer.`,
      tooManyEvents: (count: number) => `The calendar has more than the limit of ${count} events.`,
      noReleaseChosen: 'Tick at least one release.',
      needsTheme: (title: string) => `Choose a theme for "${title}".`,
      needsTime: 'Give the time of day at which these releases come out.',
    },
    pt: {
      isCalendar: 'Isto é um calendário e não tem valores. Descarregue-o e largue-o nos Rascunhos.',
      nothingChosen: 'Escolha pelo menos uma série.',
      previewIsOld: 'Uma das séries escolhidas já não existe. Volte a pré-visualizar.',
      matchedTwice: (id) => `Há duas séries associadas a «${id}». Fique só com uma.`,
      answerSigns: (series) => `Indique o que significam os sinais desconhecidos em «${series}».`,
      matchIsGone: (id) =>
        `A série que estava associada a «${id}» não está aqui. Se mudou de cabeçalho, escolha-a de novo.`,
      tooManySeries: (count) =>
        `Só são listadas as primeiras ${count} séries. Para as restantes, peça menos séries à origem.`,
      tooManyEvents: (count) => `O calendário excede o limite de ${count} eventos.`,
      noReleaseChosen: 'Assinale pelo menos uma divulgação.',
      needsTheme: (title) => `Escolha um tema para «${title}».`,
      needsTime: 'Indique a hora a que saem estas divulgações.',
    },
  }),
);

export const sayOfSource = speaker(
  defineWords({
    en: {
      gone: 'This source no longer exists.',
      publishersOnly:
        'Only a publisher can make a source publish by itself, or change one that does.',
      nameTaken: 'Another source has this name.',
      alreadyFollowed: (name: string) =>
        `The source "${name}" already follows this address. Edit it to link more indicators.`,
      alreadyLinked: (id: string, name: string) =>
        `"${id}" already follows the source "${name}". Take it out of that one first.`,
      noUnit: 'The service did not give the unit and its multiplier. Check them on its website.',
      vanished: (id: string) =>
        `The series for "${id}" is no longer in the reply. Edit the source to choose it again.`,
      endsEarly: (id: string, period: string) =>
        `The series for "${id}" no longer reaches ${period}, so the reply may be cut off or old. If it is right, edit the source and save it.`,
      unitChanged: (id: string, before: string, after: string) =>
        `The unit of the series for "${id}" changed from "${before}" to "${after}". Edit the source to confirm it.`,
      unknownSign: (ids: string) =>
        `Figures with an unknown sign were left out (${ids}). Edit the source to say what the sign means.`,
      published: (added: number, revised: number) =>
        `Figures published: ${added} new, ${revised} revised.`,
      awaitsRelease: (count: number, title: string) => `Figures waiting for "${title}": ${count}.`,
      awaitsReview: (count: number) =>
        `Changes to ${count === 1 ? '1 indicator' : `${count} indicators`} wait in a draft.`,
      slips: (ids: string) => `A figure looks like a slip in: ${ids}.`,
      overrules: (ids: string) =>
        `The source differs from what staff published or drafted in: ${ids}.`,
      stillPublic: (ids: string) =>
        `The source now marks a published figure as confidential (${ids}). It stays public until the draft is published.`,
      nothingNew: 'Nothing new.',
      nothingChanged: 'Nothing was changed.',
      fault: 'Something went wrong on this server. The next check tries again.',
      stopped: 'Staff stopped the checks.',
    },
    pt: {
      gone: 'Esta fonte já não existe.',
      publishersOnly:
        'Só um publicador pode pôr uma fonte a publicar sozinha, ou alterar uma que o faça.',
      nameTaken: 'Já existe outra fonte com este nome.',
      alreadyFollowed: (name) =>
        `A fonte «${name}» já segue este endereço. Edite-a para ligar mais indicadores.`,
      alreadyLinked: (id, name) =>
        `«${id}» já segue a fonte «${name}». Retire-o primeiro dessa fonte.`,
      noUnit:
        'O serviço não indicou a unidade nem o multiplicador. Confirme-os no respetivo sítio.',
      vanished: (id) =>
        `A série de «${id}» já não vem na resposta. Edite a fonte para a escolher de novo.`,
      endsEarly: (id, period) =>
        `A série de «${id}» já não chega a ${period}, pelo que a resposta pode estar cortada ou desatualizada. Se estiver certa, edite a fonte e guarde-a.`,
      unitChanged: (id, before, after) =>
        `A unidade da série de «${id}» passou de «${before}» a «${after}». Edite a fonte para a confirmar.`,
      unknownSign: (ids) =>
        `Ficaram de fora valores com um sinal desconhecido (${ids}). Edite a fonte para indicar o que significa.`,
      published: (added, revised) => `Valores publicados. Novos: ${added}; revistos: ${revised}.`,
      awaitsRelease: (count, title) => `Valores à espera de «${title}»: ${count}.`,
      awaitsReview: (count) =>
        `As alterações a ${count === 1 ? '1 indicador' : `${count} indicadores`} aguardam num rascunho.`,
      slips: (ids) => `Há um valor que parece um lapso em: ${ids}.`,
      overrules: (ids) => `A fonte difere do que a equipa publicou ou preparou em: ${ids}.`,
      stillPublic: (ids) =>
        `A fonte passou a marcar como confidencial um valor publicado (${ids}). Continua público até o rascunho ser publicado.`,
      nothingNew: 'Nada de novo.',
      nothingChanged: 'Nada foi alterado.',
      fault: 'Ocorreu um erro neste servidor. A próxima verificação tenta de novo.',
      stopped: 'A equipa parou as verificações.',
    },
  }),
);
