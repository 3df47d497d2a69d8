/** `final` also covers signs that only annotate a figure, such as "revised" or "unreliable". */
export const SIGN_MEANINGS = [
  'final',
  'provisional',
  'estimate',
  'confidential',
  'missing',
  'break',
] as const;
export type SignMeaning = (typeof SIGN_MEANINGS)[number];

export const SIGN_SOURCES = [
  'ine',
  'ine-publications',
  'pordata',
  'eurostat',
  'sdmx',
  'pxweb',
] as const;
export type SignSource = (typeof SIGN_SOURCES)[number];

function table(signs: Partial<Record<SignMeaning, string>>): ReadonlyMap<string, SignMeaning> {
  return new Map(
    SIGN_MEANINGS.flatMap(
      (meaning) => signs[meaning]?.split(' ').map((sign) => [sign, meaning] as const) ?? [],
    ),
  );
}

export const SIGN_TABLES: Record<SignSource, ReadonlyMap<string, SignMeaning>> = {
  ine: table({
    provisional: '& //',
    estimate: '“ “E " "E »',
    confidential: '...',
    missing: 'x -',
    final: '* § o ə',
  }),
  'ine-publications': table({ confidential: '...', missing: 'x // -', final: '§ o ə' }),
  pordata: table({
    estimate: 's f',
    confidential: '...',
    missing: 'x // -',
    final: 'R § u fr e N',
  }),
  eurostat: table({
    provisional: 'p',
    estimate: 'e f i s',
    confidential: 'c C N',
    missing: 'm z',
    final: 'd u n r',
    break: 'b',
  }),
  sdmx: table({
    provisional: 'P',
    estimate: 'E F I',
    confidential: 'C Q',
    missing: 'M L O H',
    final: 'A D U',
    break: 'B',
  }),
  pxweb: table({ missing: '. .. ... .... ..... ......' }),
};

/** Signs that mean the same wherever they are used. */
export const COMMON_SIGNS = table({
  provisional: 'Po Pe Pro Pre',
  missing: ': NaN NA N/A n/a n.a. n.d.',
  final: 'Rv Rc',
  break: '┴ ⊥',
});
