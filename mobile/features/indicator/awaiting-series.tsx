import type { RetiredIndicator } from '@miradouro/domain/api/catalog';
import { formatDate } from '@miradouro/domain/dates';
import { textOf } from '@miradouro/domain/language';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { EmptyState } from '../../components/empty-state';
import { Loading, Skeleton } from '../../components/skeleton';
import { words as commonWords } from '../../components/words';
import { useLanguage } from '../../lib/i18n/language';
import type { SeriesResult } from '../../lib/sync/use-series';
import { announce } from '../../platform/announce';
import { words } from './words';

type Explanation = ComponentProps<typeof EmptyState>;

interface AwaitingSeriesProps {
  result: SeriesResult;
  retired?: RetiredIndicator;
}

/** Stands where the chart and table would be: a skeleton, or why they cannot be shown. */
export function AwaitingSeries({ result, retired }: AwaitingSeriesProps): ReactNode {
  const language = useLanguage();
  const say = words[language];
  const { tryAgain, failedMessage } = commonWords[language];
  const retry = { label: tryAgain, onPress: result.retry };
  const search = { label: say.search, href: '/search' } as const;
  const explanations: Partial<Record<SeriesResult['status'], Explanation>> = {
    offline: {
      icon: 'cloud-off-outline',
      title: say.offlineTitle,
      message: say.offlineMessage,
      action: retry,
    },
    error: {
      icon: 'alert-circle-outline',
      tone: 'failed',
      title: say.errorTitle,
      message: failedMessage,
      action: retry,
    },
    missing: {
      icon: 'compass-off-outline',
      title: say.missingTitle,
      message: say.missingMessage,
      action: search,
    },
    retired: retired && {
      icon: 'archive-outline',
      title: say.retiredTitle(formatDate(retired.retiredAt, language)),
      message: textOf(retired, 'reason', language) || say.retiredMessage,
      action: search,
    },
  };
  const explanation = explanations[result.status];
  const title = explanation?.title;
  useEffect(() => {
    if (title) announce(title);
  }, [title]);

  if (explanation) return <EmptyState {...explanation} />;
  return (
    <Loading>
      <Skeleton height={380} />
      <Skeleton height={260} />
    </Loading>
  );
}
