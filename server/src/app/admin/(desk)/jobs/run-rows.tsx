import { formatNumber } from '@miradouro/domain/figures/format';
import type { ReactNode } from 'react';
import { Pill, type Tone } from '../../../../components/ui/pill';
import { Row, Rows } from '../../../../components/ui/rows';
import type { RecordedRun } from '../../../../lib/desk/job-history';
import type { Desk } from '../../../../lib/staff/visitor';
import { jobWords } from './words';

const TONES: Record<RecordedRun['outcome'], Tone> = {
  done: 'good',
  unchanged: 'neutral',
  failed: 'bad',
};

export function RunRows({ desk, runs }: { desk: Desk; runs: RecordedRun[] }): ReactNode {
  const { language, showTime } = desk;
  const words = jobWords[language];
  return (
    <Rows>
      {runs.map((run) => (
        <Row
          key={run.id}
          title={[words.jobs[run.job], run.subject].filter(Boolean).join(': ')}
          detail={
            <>
              <p className="whitespace-pre-line text-text">{run.message[language]}</p>
              {`${showTime(run.startedAt, 'toTheSecond')} · ${formatNumber(run.seconds, 2, language)} s`}
            </>
          }
        >
          <Pill tone={TONES[run.outcome]}>{words.outcomes[run.outcome]}</Pill>
        </Row>
      ))}
    </Rows>
  );
}
