import { orderKinds } from '@dilasa/core/orders';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePatient } from '@/patients/patient-query';
import { useUser } from '@/session/store';
import { QueryView, Screen, ScreenHeader } from '@/ui';
import { OrderForm } from './OrderForm';

/** The order form for the patient in the `id` route parameter, or for the user if it is absent. */
export function NewOrderScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const params = useLocalSearchParams<{ id?: string; kind?: string }>();
  const patientQuery = usePatient(params.id ?? user.id);
  const kind = orderKinds.find((candidate) => candidate === params.kind) ?? 'medicine';

  if (patientQuery.data) return <OrderForm patient={patientQuery.data} initialKind={kind} />;
  return (
    <Screen>
      <ScreenHeader back title={t('orders.new')} />
      <QueryView query={patientQuery}>{() => null}</QueryView>
    </Screen>
  );
}
