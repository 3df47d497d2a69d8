// The process behind `publishFromOutside`.
import { pool } from '@miradouro/server/lib/db/pool';
import type { DraftContent } from '@miradouro/server/lib/publishing/content';
import { createDraft } from '@miradouro/server/lib/publishing/drafts';
import { publishDraft, scheduleDraft } from '@miradouro/server/lib/publishing/publish-draft';
import { json } from 'node:stream/consumers';
import { TESTER } from './small-region';

const embargoMs = Number(process.argv[2]);
const content = (await json(process.stdin)) as DraftContent;
const reason = { pt: 'Teste', en: 'Test' };
const draft = await createDraft({ title: 'Test release', reason, content }, TESTER);
const due = Date.now() + embargoMs;
if (embargoMs === 0) await publishDraft(draft, { actor: TESTER });
else await scheduleDraft(draft, { at: new Date(due).toISOString() }, { actor: TESTER });
await pool().end();
process.stdout.write(String(due));
