import { useLocalSearchParams } from 'expo-router';

import { JoinForm } from '@/components/family/JoinForm';

export default function JoinRoute() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <JoinForm key={code} initialCode={code} />;
}
