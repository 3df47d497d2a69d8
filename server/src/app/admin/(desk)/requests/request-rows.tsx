import type { RequestStatus } from '@miradouro/domain/api/requests';
import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { Pill, type Tone } from '../../../../components/ui/pill';
import { Row, Rows } from '../../../../components/ui/rows';
import type { ReceivedRequest } from '../../../../lib/desk/requests';
import type { Desk } from '../../../../lib/staff/visitor';
import { requestWords } from './words';

const TONES: Record<RequestStatus, Tone> = {
  new: 'waiting',
  planned: 'planned',
  published: 'good',
  declined: 'neutral',
};

export function requestFacts({ reference, createdAt, theme }: ReceivedRequest, desk: Desk): string {
  const themeName = theme ? [textOf(theme, 'name', desk.language)] : [];
  return [reference, desk.showTime(createdAt, 'day'), ...themeName].join(' · ');
}

export function RequestPill({ desk, status }: { desk: Desk; status: RequestStatus }): ReactNode {
  return <Pill tone={TONES[status]}>{requestWords[desk.language].statuses[status]}</Pill>;
}

export function RequestRows({
  desk,
  requests,
}: {
  desk: Desk;
  requests: ReceivedRequest[];
}): ReactNode {
  return (
    <Rows>
      {requests.map((request) => (
        <Row
          key={request.reference}
          href={`/admin/requests/${request.reference}`}
          title={request.title}
          detail={requestFacts(request, desk)}
        >
          <RequestPill desk={desk} status={request.status} />
        </Row>
      ))}
    </Rows>
  );
}
