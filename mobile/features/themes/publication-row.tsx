import type { Publication } from '@miradouro/domain/api/catalog';
import { formatDate } from '@miradouro/domain/dates';
import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { Icon } from '../../components/icon';
import { Row } from '../../components/row';
import { useLanguage } from '../../lib/i18n/language';
import { usePalette } from '../../lib/theme/palette';
import { words } from './words';

interface PublicationRowProps {
  publication: Publication;
  onPress?: () => void;
}

export function PublicationRow({ publication, onPress }: PublicationRowProps): ReactNode {
  const language = useLanguage();
  const { muted } = usePalette();
  return (
    <Row
      icon="book-open-variant"
      title={textOf(publication, 'title', language)}
      detail={formatDate(publication.publishedAt, language)}
      href={publication.url}
      onPress={onPress}
      accessibilityHint={words[language].opensWebsite}
      trailing={<Icon name="open-in-new" size={18} color={muted} />}
    />
  );
}
