import { UnavailableScreen } from '@/components/root/UnavailableScreen';

export default function NotFoundRoute() {
  return <UnavailableScreen />;
}
