import { LegalDocument } from '@/components/settings/LegalDocument';

export default function TermsRoute() {
  return <LegalDocument name="terms" />;
}
