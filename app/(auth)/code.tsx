import { Redirect, useLocalSearchParams } from 'expo-router';

import { CodeForm } from '@/components/auth/CodeForm';

export default function CodeRoute() {
  const { identifier } = useLocalSearchParams<{ identifier?: string }>();
  return identifier ? <CodeForm identifier={identifier} /> : <Redirect href="/sign-in" />;
}
