import { themeChoice } from '../../../../../components/form/options';
import { listThemes } from '../../../../../lib/desk/catalogue';
import { staffPage } from '../../../../../lib/staff/guard';
import { FileScreen } from '../../files/file-screen';
import { listPlaces } from '../../indicators/places';

export default staffPage('editor', async ({ language, timeZone }) => {
  const [places, themes] = await Promise.all([listPlaces(language), listThemes()]);
  return (
    <FileScreen
      places={places}
      themes={themeChoice(themes, language).options}
      timeZone={timeZone}
    />
  );
});
