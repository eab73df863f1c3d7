import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/staff/EditorScreen';
import { SpecialDateForm } from '@/components/venue/SpecialDateForm';
import { useVenue } from '@/hooks/venue';

export default function SpecialDateEditorRoute() {
  const { t } = useTranslation('venue');
  const { date } = useLocalSearchParams<{ date?: string }>();
  return (
    <EditorLoader title={t('specialDates.editTitle')} query={useVenue()}>
      {(venue) => <SpecialDateForm venue={venue} date={date} />}
    </EditorLoader>
  );
}
