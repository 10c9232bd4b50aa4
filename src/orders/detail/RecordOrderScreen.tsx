import { useLocalSearchParams } from 'expo-router';
import { OrderPage } from './OrderPage';

/** An order opened from the staff patient page. */
export function RecordOrderScreen() {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return <OrderPage orderId={orderId} hasBackButton />;
}
