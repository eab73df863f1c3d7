import { AccountDeletion } from '@/components/settings/AccountDeletion';

export default function AccountDeletionRoute() {
  return <AccountDeletion />;
}
