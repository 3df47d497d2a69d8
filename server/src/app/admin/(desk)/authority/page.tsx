import type { Authority } from '@miradouro/domain/api/catalog';
import { FieldRow, SelectField, TextField } from '../../../../components/form/fields';
import { Form } from '../../../../components/form/form';
import { IndicatorPicker } from '../../../../components/form/indicator-picker';
import { sectionWords } from '../../../../components/shell/sections';
import { Card } from '../../../../components/ui/card';
import { Page } from '../../../../components/ui/page';
import { commonWords } from '../../../../components/words';
import { nameIndicators } from '../../../../lib/desk/catalogue';
import { getAuthority } from '../../../../lib/publishing/authority';
import { editionOf } from '../../../../lib/publishing/edition';
import { staffPage } from '../../../../lib/staff/guard';
import { editAuthority } from './actions';
import { authorityWords } from './words';

export default staffPage('editor', async ({ language }) => {
  const [words, common] = [authorityWords[language], commonWords[language]];
  const authority = await getAuthority();
  const { timeZone, headlineIndicatorId } = authority;
  const headline = await nameIndicators(headlineIndicatorId ? [headlineIndicatorId] : []);
  const zones = [...new Set([...Intl.supportedValuesOf('timeZone'), timeZone])];
  const setting = (name: keyof Authority) => ({ name, defaultValue: authority[name] ?? '' });
  return (
    <Page title={sectionWords[language].authority} intro={words.intro} needsPublisher>
      <Card padded>
        <Form
          action={editAuthority}
          values={{ edition: editionOf(authority) }}
          submit={common.save}
          needsPublisher
        >
          <FieldRow>
            <TextField {...setting('name')} label={common.namePt} />
            <TextField {...setting('nameEn')} label={common.nameEn} optional />
          </FieldRow>
          <FieldRow>
            <TextField {...setting('region')} label={words.region} optional />
            <TextField {...setting('regionEn')} label={words.regionEn} optional />
          </FieldRow>
          <FieldRow>
            <TextField
              {...setting('notice')}
              label={words.notice}
              hint={words.noticeHint}
              optional
            />
            <TextField {...setting('noticeEn')} label={words.noticeEn} optional />
          </FieldRow>
          <FieldRow>
            <TextField {...setting('contact')} label={words.contact} optional />
            <TextField
              {...setting('website')}
              label={words.website}
              type="url"
              placeholder="https://"
              optional
            />
          </FieldRow>
          <FieldRow>
            <TextField {...setting('licence')} label={words.licence} optional />
            <SelectField
              {...setting('timeZone')}
              label={words.timeZone}
              hint={words.timeZoneHint}
              options={zones.map((value) => ({ value, label: value }))}
            />
          </FieldRow>
          <IndicatorPicker
            name="headlineIndicatorId"
            label={words.headline}
            hint={words.headlineHint}
            defaultValue={headline}
            single
          />
        </Form>
      </Card>
    </Page>
  );
});
