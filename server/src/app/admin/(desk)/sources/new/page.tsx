import { Page } from '../../../../../components/ui/page';
import { staffPage } from '../../../../../lib/staff/guard';
import { listPlaces } from '../../indicators/places';
import { SourceForm } from '../source-form';
import { sourceWords } from '../words';

export default staffPage('editor', async ({ language }) => (
  <Page back="sources" title={sourceWords[language].add} intro={sourceWords[language].formIntro}>
    <SourceForm places={await listPlaces(language)} />
  </Page>
));
