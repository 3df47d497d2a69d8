import { notFound, redirect } from 'next/navigation';
import { Page } from '../../../../../../components/ui/page';
import { getSource } from '../../../../../../lib/sources/store';
import { staffPage } from '../../../../../../lib/staff/guard';
import { listPlaces } from '../../../indicators/places';
import { SourceForm } from '../../source-form';
import { sourceWords } from '../../words';

export default staffPage<{ id: string }>('editor', async ({ language, canPublish }, { params }) => {
  const { id, name, query, automatic } = (await getSource(Number(params.id))) ?? notFound();
  if (automatic && !canPublish) redirect(`/admin/sources/${id}`);
  return (
    <Page back="sources" title={name} intro={sourceWords[language].formIntro}>
      <SourceForm places={await listPlaces(language)} source={{ id, name, query, automatic }} />
    </Page>
  );
});
