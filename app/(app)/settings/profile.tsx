import { ProfileForm } from '@/components/settings/ProfileForm';

export default function ProfileRoute() {
  return <ProfileForm />;
}
