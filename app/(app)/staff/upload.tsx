import { useLocalSearchParams } from 'expo-router';

import { UploadWorkspace } from '@/components/uploads/UploadWorkspace';

export default function UploadRoute() {
  const { dogId, section } = useLocalSearchParams<{ dogId?: string; section?: string }>();
  return <UploadWorkspace dogId={dogId} initialSection={section === 'queue' ? 'queue' : 'new'} />;
}
