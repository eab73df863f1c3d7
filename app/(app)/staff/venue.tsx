import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/staff/EditorScreen';
import { VenueForm } from '@/components/venue/VenueForm';
import { useVenue } from '@/hooks/venue';

export default function VenueEditorRoute() {
  const { t } = useTranslation('venue');
  return (
    <EditorLoader title={t('editor.title')} query={useVenue()}>
      {(venue) => <VenueForm venue={venue} />}
    </EditorLoader>
  );
}
