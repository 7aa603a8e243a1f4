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

export function StockBadge({ stock }: { stock: number }): ReactElement {
  const { t } = useTranslation();
  const state = getStockState(stock);
  return <Badge label={t(`orders.store.${state}`, { count: stock })} tone={STOCK_TONES[state]} />;
}
