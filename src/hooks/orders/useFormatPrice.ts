import { formatPrice } from '../../features/orders/money';
import { useLanguage } from '../useLanguage';

export function useFormatPrice(): (amountTry: number) => string {
  const language = useLanguage();
  return (amountTry) => formatPrice(amountTry, language);
}
