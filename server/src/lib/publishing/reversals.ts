import type { Translated } from '@miradouro/domain/language';
import type { Queryable } from '../db/pool';
import { refuseAny } from '../problems';
import type { ObservationInput } from './content';
import type { Slip } from './slips';

/** A figure that staff took down, and that a file from before then would bring back. */
interface Reversal extends Slip {
  indicatorId: string;
  kind: 'was-confidential' | 'was-corrected';
}

const REVERSALS = `
  with given as not materialized (
    select * from changes
    where outcome in ('new', 'revised') and next_value is not null
      and next_value is distinct from old_value)
  select indicator_id as "indicatorId", period, next_value::float8 as value, kind, null as against
  from (
    select *, 'was-confidential' as kind from given where old_status = 'confidential'
    union all
    select *, 'was-corrected' from given c where exists (
      select from revisions r
      where (r.indicator_id, r.period, r.previous_value) = (c.indicator_id, c.period, c.next_value)
        and (r.reason_pt <> '' or c.old_value is null))
  ) reversals order by period`;

/** Those of the `changes` table. */
export async function findReversals(db: Queryable): Promise<Reversal[]> {
  return (await db.query<Reversal>(REVERSALS)).rows;
}

const CAUSES: Record<Reversal['kind'], Translated> = {
  'was-confidential': {
    en: 'is confidential, and would become public',
    pt: 'é confidencial e passaria a ser público',
  },
  'was-corrected': {
    en: 'was corrected or withdrawn, and the old figure would come back',
    pt: 'foi corrigido ou retirado, e o valor antigo seria reposto',
  },
};

function subjectOf({ indicatorId, period }: Reversal | ObservationInput): string {
  return `${indicatorId} ${period}`;
}

export function describeReversal(reversal: Reversal): Translated {
  const { en, pt } = CAUSES[reversal.kind];
  return { en: `${subjectOf(reversal)} ${en}.`, pt: `${subjectOf(reversal)} ${pt}.` };
}

/** For contents that no publisher approves. */
export async function refuseReversals(db: Queryable, given: ObservationInput[]): Promise<void> {
  const reversals = await findReversals(db);
  if (reversals.length === 0) return;
  const causes = new Map(reversals.map((row) => [subjectOf(row), describeReversal(row)]));
  refuseAny(
    given.flatMap((observation) => {
      const cause = causes.get(subjectOf(observation));
      if (!cause) return [];
      const message = {
        en: `${cause.en} Update the file or, if this is meant, say why with --reason.`,
        pt: `${cause.pt} Atualize o ficheiro ou, se for intencional, indique o motivo com --reason.`,
      };
      return [{ origin: observation.origin, message }];
    }),
  );
}
