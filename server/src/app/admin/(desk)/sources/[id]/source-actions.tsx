import type { Language } from '@miradouro/domain/language';
import { Pause, PencilLine, Play, RefreshCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { Form } from '../../../../../components/form/form';
import { FormDialog } from '../../../../../components/form/form-dialog';
import { Button } from '../../../../../components/ui/button';
import { Link } from '../../../../../components/ui/link';
import { commonWords } from '../../../../../components/words';
import type { Source } from '../../../../../lib/sources/store';
import { checkNow, remove, setPaused } from '../actions';
import { sourceWords } from '../words';

interface SourceActionsProps {
  source: Source;
  language: Language;
  mayEdit: boolean;
}

export function SourceActions({
  source: { id, paused },
  language,
  mayEdit,
}: SourceActionsProps): ReactNode {
  const [words, common] = [sourceWords[language], commonWords[language]];
  const values = { id: String(id) };
  return (
    <>
      {!paused && (
        <Form
          action={checkNow}
          values={values}
          submit={
            <>
              <RefreshCw />
              {words.checkNow}
            </>
          }
        />
      )}
      {mayEdit && (
        <>
          <Form
            action={setPaused}
            values={{ ...values, paused: String(!paused) }}
            submitVariant={paused ? 'primary' : 'secondary'}
            submit={
              <>
                {paused ? <Play /> : <Pause />}
                {paused ? words.resume : words.pause}
              </>
            }
          />
          <Button asChild>
            <Link href={`/admin/sources/${id}/edit`}>
              <PencilLine />
              {common.edit}
            </Link>
          </Button>
          <FormDialog
            label={common.remove}
            variant="danger"
            description={words.removeHint}
            action={remove}
            values={values}
          />
        </>
      )}
    </>
  );
}
