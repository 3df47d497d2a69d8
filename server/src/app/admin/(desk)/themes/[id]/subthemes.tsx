import { textOf, type Language } from '@miradouro/domain/language';
import { ListTree, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { BilingualFields, TextField } from '../../../../../components/form/fields';
import { FormDialog } from '../../../../../components/form/form-dialog';
import { Card } from '../../../../../components/ui/card';
import { EmptyState } from '../../../../../components/ui/empty-state';
import { Row, Rows } from '../../../../../components/ui/rows';
import { commonWords } from '../../../../../components/words';
import { listSubthemes } from '../../../../../lib/desk/catalogue';
import { editionOf } from '../../../../../lib/publishing/edition';
import { addSubtheme, deleteSubtheme, editSubtheme } from '../actions';
import { PlaceField } from '../theme-fields';
import { themeWords } from '../words';

interface SubthemesProps {
  themeId: string;
  language: Language;
}

export async function Subthemes({ themeId, language }: SubthemesProps): Promise<ReactNode> {
  const [words, common] = [themeWords[language], commonWords[language]];
  const subthemes = await listSubthemes(themeId);
  const add = (
    <FormDialog
      label={words.addSubtheme}
      icon={<Plus />}
      variant="quiet"
      description={words.showsAtOnce}
      submit={common.add}
      action={addSubtheme}
      values={{ themeId }}
      needsPublisher
    >
      <BilingualFields name="name" />
      <TextField name="code" label={common.code} hint={common.codeHint} />
    </FormDialog>
  );
  return (
    <Card title={words.subthemes} icon={ListTree} aside={add}>
      {subthemes.length === 0 && (
        <EmptyState icon={ListTree} title={words.noSubthemes} hint={words.noSubthemesHint} />
      )}
      <Rows>
        {subthemes.map((subtheme, index) => {
          const { code, indicatorCount } = subtheme;
          const name = textOf(subtheme, 'name', language);
          const change = {
            values: { themeId, code, edition: editionOf(subtheme) },
            needsPublisher: true,
          };
          return (
            <Row
              key={code}
              title={name}
              detail={`${common.indicatorCount(indicatorCount)} · ${code}`}
            >
              {indicatorCount === 0 && (
                <FormDialog
                  {...change}
                  label={common.remove}
                  title={`${common.remove}: ${name}`}
                  variant="danger"
                  description={words.removeSubthemeHint}
                  action={deleteSubtheme}
                />
              )}
              <FormDialog
                {...change}
                label={common.edit}
                title={name}
                description={words.showsAtOnce}
                submit={common.save}
                action={editSubtheme}
              >
                <BilingualFields name="name" of={subtheme} />
                <PlaceField language={language} index={index} length={subthemes.length} />
              </FormDialog>
            </Row>
          );
        })}
      </Rows>
    </Card>
  );
}
