import {
  mdiAccessPoint,
  mdiAccountGroup,
  mdiAirplane,
  mdiBank,
  mdiBed,
  mdiBriefcase,
  mdiCashMultiple,
  mdiChartBox,
  mdiChartTimelineVariant,
  mdiDomain,
  mdiDramaMasks,
  mdiEarth,
  mdiFactory,
  mdiFinance,
  mdiFish,
  mdiHandHeart,
  mdiHeartPulse,
  mdiHomeCity,
  mdiHomeHeart,
  mdiLeaf,
  mdiLightbulbOn,
  mdiLightningBolt,
  mdiMap,
  mdiRun,
  mdiScaleBalance,
  mdiSchool,
  mdiSprout,
  mdiStorefront,
  mdiTag,
  mdiVote,
  mdiWaves,
  mdiWeatherPartlyCloudy,
} from '@mdi/js';
import {
  DEFAULT_THEME_ICON,
  isThemeIcon,
  type ThemeIcon,
} from '@miradouro/domain/design/theme-icons';
import type { Translated } from '@miradouro/domain/language';
import type { ReactNode } from 'react';

/** The icons that the app draws for themes, each with a name for staff who cannot see it. */
export const THEME_PICTURES: Record<ThemeIcon, Translated & { path: string }> = {
  'account-group': { path: mdiAccountGroup, en: 'People', pt: 'Pessoas' },
  briefcase: { path: mdiBriefcase, en: 'Briefcase', pt: 'Pasta' },
  school: { path: mdiSchool, en: 'Graduation cap', pt: 'Chapéu académico' },
  'heart-pulse': { path: mdiHeartPulse, en: 'Heartbeat', pt: 'Coração' },
  'home-heart': { path: mdiHomeHeart, en: 'Home', pt: 'Lar' },
  'hand-heart': { path: mdiHandHeart, en: 'Helping hand', pt: 'Mão solidária' },
  'scale-balance': { path: mdiScaleBalance, en: 'Scales', pt: 'Balança' },
  'drama-masks': { path: mdiDramaMasks, en: 'Masks', pt: 'Máscaras' },
  run: { path: mdiRun, en: 'Runner', pt: 'Corredor' },
  'chart-timeline-variant': { path: mdiChartTimelineVariant, en: 'Trend', pt: 'Tendência' },
  waves: { path: mdiWaves, en: 'Waves', pt: 'Ondas' },
  finance: { path: mdiFinance, en: 'Rising bars', pt: 'Barras a subir' },
  tag: { path: mdiTag, en: 'Price tag', pt: 'Etiqueta' },
  domain: { path: mdiDomain, en: 'Offices', pt: 'Escritórios' },
  sprout: { path: mdiSprout, en: 'Sprout', pt: 'Rebento' },
  fish: { path: mdiFish, en: 'Fish', pt: 'Peixe' },
  factory: { path: mdiFactory, en: 'Factory', pt: 'Fábrica' },
  'lightning-bolt': { path: mdiLightningBolt, en: 'Lightning', pt: 'Raio' },
  'home-city': { path: mdiHomeCity, en: 'Buildings', pt: 'Edifícios' },
  earth: { path: mdiEarth, en: 'Globe', pt: 'Globo' },
  storefront: { path: mdiStorefront, en: 'Shop', pt: 'Loja' },
  bed: { path: mdiBed, en: 'Bed', pt: 'Cama' },
  airplane: { path: mdiAirplane, en: 'Aeroplane', pt: 'Avião' },
  'cash-multiple': { path: mdiCashMultiple, en: 'Banknotes', pt: 'Notas' },
  bank: { path: mdiBank, en: 'Public building', pt: 'Edifício público' },
  'lightbulb-on': { path: mdiLightbulbOn, en: 'Light bulb', pt: 'Lâmpada' },
  'access-point': { path: mdiAccessPoint, en: 'Signal', pt: 'Sinal' },
  leaf: { path: mdiLeaf, en: 'Leaf', pt: 'Folha' },
  'weather-partly-cloudy': { path: mdiWeatherPartlyCloudy, en: 'Sun and cloud', pt: 'Sol e nuvem' },
  map: { path: mdiMap, en: 'Map', pt: 'Mapa' },
  vote: { path: mdiVote, en: 'Ballot box', pt: 'Urna' },
  'chart-box': { path: mdiChartBox, en: 'Chart', pt: 'Gráfico' },
};

export function ThemePicture({ icon }: { icon: string }): ReactNode {
  return (
    <svg viewBox="0 0 24 24" aria-hidden className="size-5 fill-current">
      <path d={THEME_PICTURES[isThemeIcon(icon) ? icon : DEFAULT_THEME_ICON].path} />
    </svg>
  );
}
