import { Mail, MessageSquareText, Reply } from 'lucide-react';
import { notFound } from 'next/navigation';
import type { ReactNode } from 'react';
import { SelectField, TextArea } from '../../../../../components/form/fields';
import { Form } from '../../../../../components/form/form';
import { FormDialog } from '../../../../../components/form/form-dialog';
import { optionsOf } from '../../../../../components/form/options';
import { Button } from '../../../../../components/ui/button';
import { Card } from '../../../../../components/ui/card';
import { Page } from '../../../../../components/ui/page';
import { mailtoLink } from '../../../../../lib/desk/mailto';
import {
  DAYS_ADDRESSES_ARE_KEPT,
  findRequest,
  type ReceivedRequest,
} from '../../../../../lib/desk/requests';
import { staffPage } from '../../../../../lib/staff/guard';
import type { Desk } from '../../../../../lib/staff/visitor';
import { eraseRequesterAddress, saveAnswer } from '../actions';
import { requestFacts, RequestPill } from '../request-rows';
import { requestWords } from '../words';

function Contact({ desk, request }: { desk: Desk; request: ReceivedRequest }): ReactNode {
  const words = requestWords[desk.language];
  const { email, reference, title, reply } = request;
  if (!email) return <p className="text-sm text-muted">{words.noAddress}</p>;
  return (
    <>
      <div>
        <p className="font-semibold">{email}</p>
        <p className="mt-1 text-sm text-muted">{words.addressHint(DAYS_ADDRESSES_ARE_KEPT)}</p>
      </div>
      <div className="flex flex-wrap gap-2">
        <Button asChild>
          <a href={mailtoLink(email, `${reference}: ${title}`, reply)}>{words.sendByEmail}</a>
        </Button>
        <FormDialog
          label={words.erase}
          variant="danger"
          description={words.eraseHint}
          action={eraseRequesterAddress}
          values={{ reference }}
        />
      </div>
    </>
  );
}

export default staffPage<{ reference: string }>('editor', async (desk, { params }) => {
  const words = requestWords[desk.language];
  const request = (await findRequest(params.reference)) ?? notFound();
  return (
    <Page back="requests" title={request.title} intro={requestFacts(request, desk)}>
      <Card
        title={words.request}
        icon={MessageSquareText}
        aside={<RequestPill desk={desk} status={request.status} />}
        padded
      >
        <p className={request.description ? 'whitespace-pre-wrap' : 'text-sm text-muted'}>
          {request.description || words.noDescription}
        </p>
      </Card>
      <div className="grid items-start gap-4 xl:grid-cols-[3fr_2fr]">
        <Card title={words.answer} icon={Reply} padded>
          <Form
            action={saveAnswer}
            submit={words.saveAnswer}
            values={{ reference: request.reference }}
          >
            <SelectField
              name="status"
              label={words.status}
              options={optionsOf(words.statuses)}
              defaultValue={request.status}
            />
            <TextArea
              name="reply"
              label={words.reply}
              hint={words.replyHint}
              rows={6}
              defaultValue={request.reply}
              optional
            />
          </Form>
        </Card>
        <Card title={words.contact} icon={Mail} padded>
          <Contact desk={desk} request={request} />
        </Card>
      </div>
    </Page>
  );
});
