import { useLocalSearchParams } from 'expo-router';
import { useUser } from '@/session/store';
import { useWide } from '@/ui';
import { OrderPage } from './OrderPage';

/** An order in the patient's Care tab, or in the care manager's queue. */
export function OrderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useUser();
  const isBesideQueue = useWide() && role === 'care_manager';
  return <OrderPage orderId={id} hasBackButton={!isBesideQueue} />;
}
