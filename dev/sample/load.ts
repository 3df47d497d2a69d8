import { setAuthority } from '@miradouro/server/lib/publishing/authority';
import { publishContent } from '@miradouro/server/lib/publishing/publish-content';
import { sampleHistory } from './history';
import { SAMPLE_AUTHORITY } from './region';

const ACTOR = { kind: 'command-line', name: 'seed' } as const;

/** Publishes the sample into a database in which nothing was ever published. */
export async function loadSample(today: Date, copies: number): Promise<void> {
  for (const { content, ...edition } of sampleHistory(today, copies)) {
    await publishContent(content, { ...edition, actor: ACTOR });
  }
  await setAuthority(SAMPLE_AUTHORITY, ACTOR);
}
