import { ITEM_KINDS } from '../lib/publishing/content';
import { excerpt } from '../lib/publishing/field-rules';
import type { Waiting } from '../lib/publishing/hold-back';
import { wallTime } from '../lib/publishing/instant';
import type { PublishResult } from '../lib/publishing/publish-content';

const count = new Intl.NumberFormat('en-GB').format;

function countsLine(name: string, added: number, revised: number, unchanged: number): string[] {
  if (added + revised + unchanged === 0) return [];
  const counts = `${count(added)} new, ${count(revised)} revised, ${count(unchanged)} unchanged`;
  return [`  ${name.padEnd(14)}${counts}`];
}

function waitingLine(waiting: Waiting, timeZone: string): string {
  const { values, indicatorIds, dueAt, releaseId, title } = waiting;
  const release = releaseId ? `, with the release "${releaseId}"` : '';
  return (
    `Under embargo until ${wallTime(dueAt, timeZone)} (${timeZone})${release}, in the draft "${title}":\n` +
    `  ${count(values)} ${values === 1 ? 'value' : 'values'} of ${excerpt(indicatorIds.join(', '))}`
  );
}

const WAITING_ADVICE =
  'The server publishes what waits at that time, and a publisher can do so sooner on the desk.\n' +
  'To keep new periods from waiting in the first place, import them with --now.';

export function importReport(
  { version, summary, waiting }: PublishResult,
  timeZone: string,
): string {
  const { items, values } = summary;
  return [
    ...ITEM_KINDS.flatMap((kind) =>
      countsLine(kind, items[kind].new.length, items[kind].revised.length, items[kind].unchanged),
    ),
    ...countsLine('values', values.new, values.revised, values.unchanged),
    version ? `Published as catalog version ${version}.` : 'Nothing public changed.',
    ...waiting.map((held) => `\n${waitingLine(held, timeZone)}`),
    ...(waiting.length > 0 ? [`\n${WAITING_ADVICE}`] : []),
  ].join('\n');
}
