import { periodicityWords } from '@miradouro/domain/figures/period';
import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { FormDialog } from '../../../../../components/form/form-dialog';
import { Pill } from '../../../../../components/ui/pill';
import { Table } from '../../../../../components/ui/table';
import type { ItemReview } from '../../../../../lib/desk/draft-review';
import type { Desk } from '../../../../../lib/staff/visitor';
import { fieldLabel } from '../../audit/describe-detail';
import { auditWords } from '../../audit/words';
import { calendarWords } from '../../calendar/words';
import { takeOut } from './actions';
import { previewWords } from './words';

function showField(name: string, value: unknown, { language, showTime }: Desk): string {
  const text = [value].flat().join(', ');
  const terms: Record<string, Record<string, string>> = {
    periodicity: periodicityWords[language],
    state: calendarWords[language].states,
  };
  return text && name.endsWith('At') ? showTime(text) : (terms[name]?.[text] ?? text);
}

/** A theme, subtheme, indicator, publication or release that a draft adds or changes. */
export function ItemRow({
  item,
  desk,
  editableId,
}: {
  item: ItemReview;
  desk: Desk;
  editableId?: number;
}): ReactNode {
  const { language } = desk;
  const words = previewWords[language];
  const { theme, subtheme, indicator, publication, release } = auditWords[language].entities;
  const kinds = {
    themes: theme,
    subthemes: subtheme,
    indicators: indicator,
    publications: publication,
    releases: release,
  };
  const title = textOf(item, 'name', language);
  return (
    <li>
      <div className="flex flex-wrap items-center gap-x-4 gap-y-2 px-4 py-3">
        <div className="min-w-0 flex-1 basis-48">
          <p className="font-semibold">{title}</p>
          <p className="text-sm text-muted">{`${kinds[item.kind]} · ${item.id}`}</p>
        </div>
        <Pill tone={item.isNew ? 'planned' : 'waiting'}>
          {item.isNew ? words.added : words.edited}
        </Pill>
        {editableId && (
          <FormDialog
            label={words.takeOut}
            variant="quiet"
            title={words.takeOutAll}
            description={words.takeOutHint(title)}
            action={takeOut}
            values={{ id: String(editableId), kind: item.kind, key: item.id }}
          />
        )}
      </div>
      {item.fields.length > 0 && (
        <div className="mx-4 mb-4 rounded-card border border-hairline">
          <Table label={title}>
            <thead>
              <tr>
                <th scope="col" className="w-1/4">
                  {words.field}
                </th>
                {!item.isNew && (
                  <th scope="col" className="w-3/8">
                    {words.published}
                  </th>
                )}
                <th scope="col">{words.drafted}</th>
              </tr>
            </thead>
            <tbody>
              {item.fields.map(({ name, before, after }) => (
                <tr key={name}>
                  <th scope="row">{fieldLabel(name, language)}</th>
                  {!item.isNew && <td className="text-muted">{showField(name, before, desk)}</td>}
                  <td>{showField(name, after, desk)}</td>
                </tr>
              ))}
            </tbody>
          </Table>
        </div>
      )}
    </li>
  );
}
