import { PERIODICITIES, periodicityOf, type Periodicity } from '@miradouro/domain/figures/period';
import type { Status } from '@miradouro/domain/figures/status';
import type { Translated } from '@miradouro/domain/language';
import { createHash } from 'node:crypto';
import { InputError, refuse, type Origin, type Problem } from '../../problems';
import { LIMITS } from '../limits';
import { FileNumbers } from '../numbers';
import { ProblemList } from '../problem-list';
import type { ReadObservation, ReadSeries, SeriesReading } from '../reading';
import type { FlagReader } from '../signs/read-flag';
import { say } from '../words';
import type { Figure } from './figure';
import { settlePeriods } from './settle-periods';

interface Description extends Pick<ReadSeries, 'title' | 'labels' | 'unit'> {
  /** Where the file states it. */
  periodicity?: Periodicity | null;
  readFlag: FlagReader;
}

/** A series being read. Its periods are still as the file writes them. */
export interface OpenSeries extends Description {
  observations: ReadObservation[];
  unitsOfFigures?: Set<ReadSeries['unit']>;
}

const MOST_NOTICES = 100;
const STRONGEST_FIRST = ['provisional', 'estimate'] as const satisfies Status[];

const isBlank = ({ value, flag }: ReadObservation): boolean => value === null && flag === null;

/** Gathers the figures of one file into series. Every format's reader ends here. */
export class SeriesCollector {
  private readonly opened = new Map<string, OpenSeries>();
  private readonly numbers = new FileNumbers();
  private readonly unknownSigns = new Set<string>();
  private readonly notices = new Map<string, Problem>();
  private count = 0;

  constructor(private readonly file: string) {}

  /** `identity` is what stays the same in the file's next edition. */
  open(identity: string[], describe: () => Description): OpenSeries {
    const id = identity.join('\0');
    let series = this.opened.get(id);
    if (!series) this.opened.set(id, (series = { ...describe(), observations: [] }));
    return series;
  }

  notify(message: Translated, origin: Origin = { file: this.file }): void {
    if (this.notices.size < MOST_NOTICES)
      this.notices.set(`${origin.file} ${origin.row} ${message.en}`, { message, origin });
  }

  add(series: OpenSeries, period: string, { number, flag }: Figure, origin: Origin): void {
    if (++this.count > LIMITS.observations)
      refuse(
        say((w) => w.tooManyObservations),
        { file: this.file },
      );
    const observation: ReadObservation = {
      period,
      value: null,
      status: 'final',
      flag: flag || null,
    };
    series.observations.push(observation);
    if (flag) {
      const isFigure = /[1-9]/.test(String(number));
      const { meanings, unknown } = series.readFlag(flag, isFigure);
      if (meanings.includes('break')) observation.break = true;
      if (meanings.includes('confidential')) {
        observation.status = 'confidential';
        observation.flag = flag.replace(/(?<!\()\d|\d(?!\))/g, '#');
        return;
      }
      for (const sign of unknown) this.unknownSigns.add(sign);
      observation.status =
        unknown.length > 0
          ? null
          : (STRONGEST_FIRST.find((status) => meanings.includes(status)) ?? 'final');
      // A zero under an unknown sign may only be a placeholder.
      if (meanings.includes('missing') || (unknown.length > 0 && !isFigure)) return;
    }
    if (number !== '') this.numbers.readInto(observation, number, origin);
  }

  finish(pointIsStandard: boolean): SeriesReading {
    const problems = new ProblemList();
    this.numbers.settle(pointIsStandard, problems);
    if (problems.count > 0) throw new InputError(problems.toArray());
    const series = [...this.opened].flatMap(([id, opened]) => this.close(id, opened));
    return {
      series,
      unknownSigns: [...this.unknownSigns],
      notices: [...this.notices.values()],
      unclearSheets: [],
    };
  }

  /** Years among quarters or months become a series of their own. */
  private close(id: string, { title, labels, unit, ...opened }: OpenSeries): ReadSeries[] {
    if ((opened.unitsOfFigures?.size ?? 0) > 1) {
      this.notify(say((w) => w.mixedUnits(labels.join(' · '))));
      return [];
    }
    const sorted = settlePeriods(opened.observations, opened.periodicity, (message) =>
      this.notify(message),
    ).sort((a, b) => Number(a.period > b.period) - Number(a.period < b.period));
    const distinct: ReadObservation[] = [];
    for (const next of sorted) {
      const last = distinct.at(-1);
      if (last?.period !== next.period) distinct.push(next);
      else if (isBlank(last)) Object.assign(last, next);
      else if (!isBlank(next) && (last.value !== next.value || last.status !== next.status)) {
        this.notify(say((w) => w.conflict(labels.join(' · '), next.period)));
        return [];
      }
    }
    const isEmpty = distinct.every(isBlank);
    return PERIODICITIES.flatMap((periodicity) => {
      const observations = distinct.filter(({ period }) => periodicityOf(period) === periodicity);
      if (observations.length === 0 || (!isEmpty && observations.every(isBlank))) return [];
      const key = createHash('sha256').update(`${periodicity}\0${id}`).digest('hex').slice(0, 24);
      return [{ key, title, labels, unit, periodicity, observations }];
    });
  }
}
