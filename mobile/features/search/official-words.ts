/** What people say, and what statisticians call it. In the singular, with no accents. */
const PAIRS: [everyday: string, official: string][] = [
  ['habitante morador', 'populacao'],
  ['nascimento bebe', 'nado natalidade'],
  ['morte morto falecimento', 'obito mortalidade'],
  ['imigrante emigrante imigracao emigracao migracao', 'migratorio'],
  ['desempregado', 'desemprego'],
  ['salario ordenado vencimento', 'ganho remuneracao'],
  ['reforma reformado', 'pensao pensionista'],
  ['inflacao ipc', 'consumidor'],
  ['casa imovel', 'habitacao alojamento fogo'],
  ['turista visitante', 'hospede dormida turismo'],
  ['carro', 'automovel veiculo'],
  ['lixo', 'residuo'],
  ['cancro', 'tumor'],
  ['escola estudante', 'aluno ensino'],
  ['capita', 'habitante inhabitant'],
  ['inhabitant', 'population'],
  ['baby born', 'birth'],
  ['immigrant emigrant immigration emigration', 'migration'],
  ['unemployed jobless', 'unemployment'],
  ['job', 'employment'],
  ['salary wage pay', 'earning compensation'],
  ['retirement retired', 'pension pensioner'],
  ['inflation cpi', 'consumer'],
  ['house home', 'dwelling housing'],
  ['tourist visitor', 'guest overnight tourism'],
  ['company business firm', 'enterprise'],
  ['car', 'vehicle'],
  ['rubbish garbage trash', 'waste'],
  ['youth', 'young'],
];

export function officialWordsFor(word: string): string[] {
  return PAIRS.flatMap(([everyday, official]) =>
    everyday.split(' ').includes(word) ? official.split(' ') : [],
  );
}
