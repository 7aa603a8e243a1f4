import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getStockState, type StockState } from '../../features/orders/offer';
import { Badge } from '../Badge';
import type { Tone } from '../tones';

const STOCK_TONES: Record<StockState, Tone> = {
  inStock: 'brand',
  lowStock: 'accent',
  soldOut: 'neutral',
};

interface StockBadgeProps {
  stock: number;
  /** For staff, who need the number also when the stock is not low. */
  showsCount?: boolean;
}

export function StockBadge({ stock, showsCount = false }: StockBadgeProps): ReactElement {
  const { t } = useTranslation();
  const state = getStockState(stock);
  const labelKey = showsCount && state === 'inStock' ? 'stockCount' : state;
  return (
    <Badge label={t(`orders.store.${labelKey}`, { count: stock })} tone={STOCK_TONES[state]} />
  );
}
