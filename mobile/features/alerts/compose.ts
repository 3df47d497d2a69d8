import type { Announcement } from '@miradouro/domain/api/alerts';
import type { Theme } from '@miradouro/domain/api/catalog';
import { webAddressSchema } from '@miradouro/domain/api/fields';
import { formatPeriod } from '@miradouro/domain/figures/period';
import { textOf, type Language } from '@miradouro/domain/language';
import { dotted } from '../../components/dotted';
import type { Alert } from '../../platform/notifier';
import { words } from './words';

const MOST_SEPARATE_ALERTS = 3;

function addressOf({ kind, itemId, themeId, url }: Announcement): string {
  if (kind !== 'publication') return `/indicator/${itemId}`;
  return webAddressSchema.safeParse(url).data ?? `/themes/${themeId}`;
}

/** An alert for each item, or one summary for many that were published together in a theme. */
export function composeAlerts(
  items: Announcement[],
  themes: readonly Theme[],
  language: Language,
): Alert[] {
  const say = words[language];
  const titleOf = (item: Announcement): string => textOf(item, 'title', language);
  const batches = new Map<string, { themeId: string; batch: Announcement[] }>();
  for (const item of items) {
    const id = `summary:${item.themeId}:${item.catalogVersion}`;
    if (!batches.has(id)) batches.set(id, { themeId: item.themeId, batch: [] });
    batches.get(id)?.batch.push(item);
  }

  return [...batches].flatMap(([id, { themeId, batch }]) => {
    const theme = themes.find((candidate) => candidate.id === themeId);
    const themeName = theme && textOf(theme, 'name', language);
    if (batch.length > MOST_SEPARATE_ALERTS) {
      const named = batch.slice(0, MOST_SEPARATE_ALERTS).map(titleOf);
      return {
        id,
        title: dotted(say.summaryTitle(batch.length), themeName),
        body: say.andMore(named.join('; '), batch.length - named.length),
        address: `/themes/${themeId}`,
      };
    }
    return batch.map((item) => ({
      id: item.key,
      title: dotted(say.alertTitles[item.kind], themeName),
      body: dotted(titleOf(item), item.period && formatPeriod(item.period, language)),
      address: addressOf(item),
    }));
  });
}
