import { useLocalSearchParams } from 'expo-router';

import { CareLogRoster } from '@/components/careLogs/CareLogRoster';

export default function CareLogsRoute() {
  const { dogId } = useLocalSearchParams<{ dogId?: string }>();
  return <CareLogRoster initialDogId={dogId} />;
}
