import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/staff/EditorScreen';
import { CapacityForm } from '@/components/venue/CapacityForm';
import { useCapacity } from '@/hooks/venue';

export default function CapacityEditorRoute() {
  const { t } = useTranslation('venue');
  return (
    <EditorLoader title={t('capacity.title')} query={useCapacity()}>
      {(capacity) => <CapacityForm capacity={capacity} />}
    </EditorLoader>
  );
}
