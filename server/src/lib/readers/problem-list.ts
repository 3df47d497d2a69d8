import type { Translated } from '@miradouro/domain/language';
import type { Origin, Problem } from '../problems';
import { LIMITS } from './limits';
import { say } from './words';

/** Gathers problems, within a bound, so that a million bad rows do not exhaust memory. */
export class ProblemList {
  private readonly listed: Problem[] = [];
  count = 0;

  add(message: Translated, origin: Origin): void {
    if (this.count++ < LIMITS.problems) this.listed.push({ origin, message });
  }

  /** By file, then by row. */
  toArray(): Problem[] {
    const files = [...new Set(this.listed.map(({ origin }) => origin?.file))];
    const sorted = this.listed.toSorted(
      ({ origin: a }, { origin: b }) =>
        files.indexOf(a?.file) - files.indexOf(b?.file) || (a?.row ?? 0) - (b?.row ?? 0),
    );
    const unlisted = this.count - sorted.length;
    return unlisted > 0 ? [...sorted, { message: say((w) => w.moreProblems(unlisted)) }] : sorted;
  }
}
