import { LegalDocument } from '@/components/settings/LegalDocument';

export default function PrivacyNoticeRoute() {
  return <LegalDocument name="privacy" />;
}
