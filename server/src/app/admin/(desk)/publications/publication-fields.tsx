import type { ReactNode } from 'react';
import {
  BilingualFields,
  FieldRow,
  SelectField,
  TextField,
} from '../../../../components/form/fields';
import { themeChoice } from '../../../../components/form/options';
import { TimeField } from '../../../../components/form/time-field';
import { listThemes } from '../../../../lib/desk/catalogue';
import type { PublicationRecord } from '../../../../lib/publishing/structure';
import type { Desk } from '../../../../lib/staff/visitor';
import { publicationWords } from './words';

interface PublicationFieldsProps {
  desk: Desk;
  publication?: PublicationRecord;
}

export async function PublicationFields({
  desk,
  publication,
}: PublicationFieldsProps): Promise<ReactNode> {
  const words = publicationWords[desk.language];
  return (
    <>
      <BilingualFields name="title" of={publication} />
      <TextField
        name="url"
        type="url"
        label={words.url}
        placeholder="https://"
        defaultValue={publication?.url}
      />
      <FieldRow>
        <SelectField
          {...themeChoice(await listThemes(), desk.language)}
          defaultValue={publication?.themeId}
        />
        <TimeField
          desk={desk}
          name="publishedAt"
          label={words.publishedAt}
          hint={words.publishedAtHint}
          defaultValue={publication?.publishedAt ?? new Date()}
        />
      </FieldRow>
    </>
  );
}
