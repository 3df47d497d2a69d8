import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/icon-button';
import { Row } from '../../components/row';
import { useLanguage } from '../../lib/i18n/language';
import type { CatalogView } from '../../lib/sync/catalog-view';
import type { SeriesResult } from '../../lib/sync/use-series';
import { words as indicatorWords } from '../indicator/words';
import { describeIndicator } from './describe';
import { words } from './words';

interface MemberRowProps {
  id: string;
  catalog: CatalogView;
  status: SeriesResult['status'];
  onRemove: () => void;
}

/** One of the indicators being compared, with the reason when its figures cannot be had. */
export function MemberRow({ id, catalog, status, onRemove }: MemberRowProps): ReactNode {
  const language = useLanguage();
  const say = words[language];
  const { offlineTitle, errorTitle, missingTitle } = indicatorWords[language];
  const indicator = catalog.indicatorById.get(id);
  const named = indicator ?? catalog.retiredById.get(id);
  const name = named ? textOf(named, 'name', language) : id;
  const facts = indicator && describeIndicator(indicator, language);
  const details = {
    ready: facts,
    loading: facts,
    offline: offlineTitle,
    error: errorTitle,
    missing: missingTitle,
    retired: say.retired,
  };
  return (
    <Row
      title={name}
      detail={details[status]}
      trailing={<IconButton icon="close" label={say.remove(name)} onPress={onRemove} />}
    />
  );
}
