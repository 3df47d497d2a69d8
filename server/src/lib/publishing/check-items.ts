import { RELEASE_STATES } from '@miradouro/domain/api/releases';
import { THEME_ICONS } from '@miradouro/domain/design/theme-icons';
import { PERIODICITIES } from '@miradouro/domain/figures/period';
import { isDeepStrictEqual } from 'node:util';
import type { Problem } from '../problems';
import {
  givenFields,
  ITEM_KINDS,
  keyOf,
  type IndicatorInput,
  type Item,
  type ItemKind,
  type Items,
} from './content';
import {
  checkFields,
  code,
  oneOf,
  optionalText,
  requiredText,
  webAddress,
  wholeNumber,
  type Rule,
} from './field-rules';
import { instantFault } from './instant';
import type { Structure } from './structure';
import { givenTwice, unknownCode } from './words';

const NAMES = {
  namePt: requiredText({ en: 'Portuguese name', pt: 'nome em português' }, 300),
  nameEn: optionalText({ en: 'English name', pt: 'nome em inglês' }, 300),
};

const TITLES = {
  titlePt: requiredText({ en: 'Portuguese title', pt: 'título em português' }, 300),
  titleEn: optionalText({ en: 'English title', pt: 'título em inglês' }, 300),
};

const INDICATOR_TEXTS = {
  ...NAMES,
  definitionPt: optionalText({ en: 'Portuguese definition', pt: 'definição em português' }, 4000),
  definitionEn: optionalText({ en: 'English definition', pt: 'definição em inglês' }, 4000),
  unit: requiredText({ en: 'Portuguese unit', pt: 'unidade em português' }, 120),
  unitEn: optionalText({ en: 'English unit', pt: 'unidade em inglês' }, 120),
  source: optionalText({ en: 'source', pt: 'fonte' }, 500),
};

const icon = oneOf({ en: 'icon', pt: 'ícone' }, THEME_ICONS);
const state = oneOf({ en: 'state', pt: 'estado' }, RELEASE_STATES);
const decimals = wholeNumber({ en: 'number of decimals', pt: 'casas decimais' }, 0, 10);

function periodicityRule({ id }: IndicatorInput, published: Structure): Rule<string> {
  const before = published.indicators.get(id);
  return (periodicity) =>
    before?.hasObservations && before.periodicity !== periodicity
      ? {
          en: `"${id}" already has values, so its periodicity cannot change. Give the new series its own code.`,
          pt: `«${id}» já tem valores, pelo que a periodicidade não pode mudar. Dê outro código à nova série.`,
        }
      : oneOf({ en: 'periodicity', pt: 'periodicidade' }, PERIODICITIES)(periodicity);
}

function checkRepeats(items: Item[]): Problem[] {
  const seen = new Map<string, Item>();
  return items.flatMap((item) => {
    const first = seen.get(keyOf(item)) ?? item;
    seen.set(keyOf(item), first);
    if (first === item || isDeepStrictEqual(givenFields(first), givenFields(item))) return [];
    return [{ origin: item.origin, message: givenTwice(keyOf(item), first.origin) }];
  });
}

/** Every problem in the themes, subthemes, indicators, publications and releases of a content. */
export function checkItems(items: Items, published: Structure): Problem[] {
  function known(kind: ItemKind): Rule<string> {
    const given = new Set(items[kind].map(keyOf));
    return (key) =>
      given.has(key) || published[kind].has(key) ? undefined : unknownCode(kind, key);
  }
  const themeId = known('themes');
  const subtheme = known('subthemes');
  const indicator = known('indicators');
  const time: Rule<string> = (text) => instantFault(text, published.timeZone);

  return [
    items.themes.flatMap((item) => checkFields(item, { id: code, ...NAMES, icon })),
    items.subthemes.flatMap((item) => checkFields(item, { themeId, code, ...NAMES })),
    items.indicators.flatMap((item) =>
      checkFields(item, {
        id: code,
        themeId,
        subthemeCode: (text) =>
          themeId(item.themeId)
            ? undefined
            : subtheme(keyOf({ themeId: item.themeId, code: text })),
        ...INDICATOR_TEXTS,
        periodicity: periodicityRule(item, published),
        decimals,
      }),
    ),
    items.publications.flatMap((item) =>
      checkFields(item, { id: code, ...TITLES, themeId, publishedAt: time, url: webAddress }),
    ),
    items.releases.flatMap((item) => [
      ...checkFields(item, { id: code, ...TITLES, themeId, scheduledAt: time, state }),
      ...(item.indicatorIds ?? []).flatMap((id) =>
        checkFields({ origin: item.origin, indicatorIds: id }, { indicatorIds: indicator }),
      ),
    ]),
    ITEM_KINDS.flatMap((kind) => checkRepeats(items[kind])),
  ].flat();
}
