import type { Indicator, Publication, Subtheme, Theme } from '@miradouro/domain/api/catalog';
import type { Release } from '@miradouro/domain/api/releases';
import { formatDate, formatTime } from '@miradouro/domain/dates';
import { textOf } from '@miradouro/domain/language';
import { memo, type ReactNode } from 'react';
import { dotted } from '../../components/dotted';
import { IndicatorRow } from '../../components/indicator-row';
import { Row } from '../../components/row';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { usePalette } from '../../lib/theme/palette';
import { themeLook } from '../../lib/theme/theme-look';
import { PublicationRow } from '../themes/publication-row';
import { words as themeWords } from '../themes/words';

function AreaRow({ area, onPress }: { area: Theme | Subtheme; onPress: () => void }): ReactNode {
  const language = useLanguage();
  const say = themeWords[language];
  const isSubtheme = 'themeId' in area;
  const theme = useCatalog()?.themeById.get(isSubtheme ? area.themeId : area.id);
  return (
    <Row
      {...themeLook(theme, usePalette())}
      title={textOf(area, 'name', language)}
      detail={
        isSubtheme
          ? dotted(say.subtheme, theme && textOf(theme, 'name', language))
          : dotted(say.theme, say.indicatorCount(area.indicatorCount))
      }
      href={isSubtheme ? `/themes/${area.themeId}/${area.code}` : `/themes/${area.id}`}
      onPress={onPress}
    />
  );
}

function ReleaseResult({ release, onPress }: { release: Release; onPress: () => void }): ReactNode {
  const language = useLanguage();
  const theme = useCatalog()?.themeById.get(release.themeId);
  return (
    <Row
      {...themeLook(theme, usePalette())}
      title={textOf(release, 'title', language)}
      detail={dotted(formatDate(release.scheduledAt, language), formatTime(release.scheduledAt))}
      href={`/calendar?release=${release.id}`}
      onPress={onPress}
    />
  );
}

export type Result = Indicator | Theme | Subtheme | Release | Publication;

export function isIndicator(item: Result): item is Indicator {
  return 'sparkline' in item;
}

interface ResultRowProps {
  item: Result;
  onPress: () => void;
}

export const ResultRow = memo(function ResultRow({ item, onPress }: ResultRowProps): ReactNode {
  if (isIndicator(item))
    return <IndicatorRow indicator={item} href={`/indicator/${item.id}`} onPress={onPress} />;
  if ('scheduledAt' in item) return <ReleaseResult release={item} onPress={onPress} />;
  if ('publishedAt' in item) return <PublicationRow publication={item} onPress={onPress} />;
  return <AreaRow area={item} onPress={onPress} />;
});
