import { defineWords, textOf } from '@miradouro/domain/language';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { SelectField } from '../../../../../components/form/fields';
import { optionsOf, themeFilter } from '../../../../../components/form/options';
import { sectionWords } from '../../../../../components/shell/sections';
import { Button } from '../../../../../components/ui/button';
import { Card } from '../../../../../components/ui/card';
import { listReleases, listThemes } from '../../../../../lib/desk/catalogue';
import type { Desk } from '../../../../../lib/staff/visitor';

const downloadWords = defineWords({
  en: {
    title: 'Templates and current data',
    release: 'Release',
    releaseHint: 'It lists each indicator’s next period. You fill in the values.',
    sheet: 'Excel sheet to fill in',
    table: 'Table',
    observations: 'Values',
    current: 'Current data',
    empty: 'Empty template',
  },
  pt: {
    title: 'Modelos e dados atuais',
    release: 'Divulgação',
    releaseHint: 'Traz o próximo período de cada indicador. Só faltam os valores.',
    sheet: 'Folha Excel para preencher',
    table: 'Tabela',
    observations: 'Valores',
    current: 'Dados atuais',
    empty: 'Modelo vazio',
  },
});

const DOWNLOAD_FORM = {
  action: '/admin/drafts/download',
  noValidate: true,
  className: 'flex flex-col gap-3 p-4',
};

export async function Downloads({ desk }: { desk: Desk }): Promise<ReactNode> {
  const { language, showTime } = desk;
  const words = downloadWords[language];
  const [calendar, allThemes] = await Promise.all([listReleases({}), listThemes()]);
  const ahead = calendar.rows.filter(
    ({ state, indicatorCount }) => state !== 'published' && indicatorCount > 0,
  );
  const { indicators, themes, publications, calendar: releases } = sectionWords[language];
  const tables = optionsOf({
    observations: words.observations,
    indicators,
    themes,
    publications,
    releases,
  });
  return (
    <Card title={words.title} icon={Download}>
      <div className="divide-y divide-hairline">
        {ahead[0] && (
          <form {...DOWNLOAD_FORM}>
            <SelectField
              name="release"
              label={words.release}
              hint={words.releaseHint}
              defaultValue={ahead[0].id}
              options={ahead.map((release) => ({
                value: release.id,
                label: `${showTime(release.scheduledAt, 'shortDay')} · ${textOf(release, 'title', language)}`,
              }))}
            />
            <Button type="submit" className="self-start">
              {words.sheet}
            </Button>
          </form>
        )}
        <form {...DOWNLOAD_FORM}>
          <SelectField
            name="table"
            label={words.table}
            defaultValue="observations"
            options={tables}
          />
          <SelectField {...themeFilter(allThemes, language)} defaultValue="" required={false} />
          <div className="flex flex-wrap gap-2">
            <Button type="submit">{words.current}</Button>
            <Button type="submit" name="empty" value="1" variant="quiet">
              {words.empty}
            </Button>
          </div>
        </form>
      </div>
    </Card>
  );
}
