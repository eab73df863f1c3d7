import { useLocalSearchParams } from 'expo-router';

import { FamilyOverview } from '@/components/family/FamilyOverview';

export default function FamilyRoute() {
  const { dogId } = useLocalSearchParams<{ dogId: string }>();
  return <FamilyOverview dogId={dogId} />;
}
