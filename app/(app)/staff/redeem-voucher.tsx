import { RedeemVoucherForm } from '@/components/rewards/RedeemVoucherForm';

export default function RedeemVoucherRoute() {
  return <RedeemVoucherForm />;
}
