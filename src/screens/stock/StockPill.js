import { Pill } from '../../components/Pill';

export function StockPill({ product: { status, available, lowStockLevel } }) {
  if (status === 'disabled') return <Pill tone="quiet" label="Disabled" />;
  if (available <= 0) return <Pill tone="bad" label="None available" />;
  if (available <= lowStockLevel)
    return <Pill tone="waiting" label="Low stock" />;
  return <Pill tone="good" label="In stock" />;
}
