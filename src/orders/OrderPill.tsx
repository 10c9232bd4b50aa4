import type { Order } from '@dilasa/core/orders';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/ui';

const STATUS_STYLES = {
  requested: { tone: 'muted', icon: Clock },
  confirmed: { tone: 'accent', icon: ClipboardCheck },
  dispatched: { tone: 'accent', icon: Truck },
  delivered: { tone: 'good', icon: Check },
  cancelled: { tone: 'muted', icon: X },
} as const;

export function OrderPill({ order: { kind, status } }: { order: Order }) {
  const { t } = useTranslation();
  return <StatusPill {...STATUS_STYLES[status]} label={t(`orders.${kind}.status.${status}`)} />;
}
