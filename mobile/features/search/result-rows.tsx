import type { Subtheme, Theme } from '@miradouro/domain/api/catalog';
import type { Release } from '@miradouro/domain/api/releases';
import { formatDate, formatTime } from '@miradouro/domain/dates';
import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { dotted } from '../../components/dotted';
import { Row } from '../../components/row';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { usePalette } from '../../lib/theme/palette';
import { themeLook } from '../../lib/theme/theme-look';
import { words as themeWords } from '../themes/words';

export function AreaRow({
  area,
  onPress,
}: {
  area: Theme | Subtheme;
  onPress: () => void;
}): ReactNode {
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

export function ReleaseResult({
  release,
  onPress,
}: {
  release: Release;
  onPress: () => void;
}): ReactNode {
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
