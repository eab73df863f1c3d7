import { ShopItemForm } from '@/components/shop/ShopItemForm';

export default function NewShopItemRoute() {
  return <ShopItemForm />;
}
