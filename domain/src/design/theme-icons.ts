import { foldText } from '../text';

/** Material Design Icons for themes, each with the words that suggest it. The first match wins. */
const ICON_HINTS = {
  'account-group': /popula|demogra|censo|census/,
  briefcase: /trabalho|emprego|labou?r|employ/,
  school: /educa|ensino/,
  'heart-pulse': /saude|health/,
  'home-heart': /condicoes de vida|living|rendimento|income|pobreza|poverty/,
  'hand-heart': /social/,
  'scale-balance': /justic|crim/,
  'drama-masks': /\bcultur|lazer|leisure/,
  run: /desporto|\bsport/,
  'chart-timeline-variant': /conjuntura|short-term/,
  waves: /\bmar\b|\bsea\b|ocean/,
  finance: /contas|accounts|econom/,
  tag: /preco|price/,
  domain: /empresa|enterprise|business/,
  sprout: /agric|florest|forest/,
  fish: /pesca|fish/,
  factory: /industr/,
  'lightning-bolt': /energ/,
  'home-city': /constru|habitacao|housing/,
  earth: /internacional|international|externo|external/,
  storefront: /comercio|trade|servic/,
  bed: /turismo|tourism/,
  airplane: /transport/,
  'cash-multiple': /monetar|financeir|financial/,
  bank: /administra|public|govern/,
  'lightbulb-on': /inova|innova|ciencia|science|tecnolog|technolog/,
  'access-point': /comunica|communica|digital|informa/,
  leaf: /ambiente|environment/,
  'weather-partly-cloudy': /clima|meteo|weather/,
  map: /territor|geogra/,
  vote: /eleic|election/,
} as const;

export const DEFAULT_THEME_ICON = 'chart-box';
export type ThemeIcon = keyof typeof ICON_HINTS | typeof DEFAULT_THEME_ICON;

const HINTED_ICONS = Object.keys(ICON_HINTS) as (keyof typeof ICON_HINTS)[];
export const THEME_ICONS: readonly ThemeIcon[] = [...HINTED_ICONS, DEFAULT_THEME_ICON];

export function isThemeIcon(name: string): name is ThemeIcon {
  return (THEME_ICONS as readonly string[]).includes(name);
}

export function suggestThemeIcon(...names: string[]): ThemeIcon {
  const text = foldText(names.join(' '));
  return HINTED_ICONS.find((icon) => ICON_HINTS[icon].test(text)) ?? DEFAULT_THEME_ICON;
}
