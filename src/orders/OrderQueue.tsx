import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDetail } from '@/navigation/use-detail';
import { PatientPicker } from '@/patients/PatientPicker';
import { Card, ChipGroup, EmptyState, IconButton, Sheet } from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { OrderRow } from './OrderRow';
import { useOrders } from './queries';
import { openNewOrderForPatient } from './routes';

const QUEUE_VIEWS = ['requested', 'under_way', 'finished'] as const;

/** The orders of all the care manager's patients. `tab` is the base path of the detail route. */
export function OrderQueue({ tab }: { tab: string }) {
  const { t } = useTranslation();
  const detail = useDetail(tab);
  const [view, setView] = useState<(typeof QUEUE_VIEWS)[number]>('requested');
  const [isPickerOpen, setPickerOpen] = useState(false);

  const controls = (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <ChipGroup
          label={t('orders.title')}
          options={QUEUE_VIEWS.map((value) => ({ value, label: t(`orders.queue.${value}.name`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      <IconButton icon={Plus} label={t('orders.new')} onPress={() => setPickerOpen(true)} />
    </View>
  );

  return (
    <>
      <PagedList
        query={useOrders(view)}
        keyOf={({ id }) => id}
        header={controls}
        renderItem={(order) => (
          <Card flush selected={detail.isOpen(`orders/${order.id}`)}>
            <OrderRow
              showPatientName
              order={order}
              onPress={() => detail.open(`orders/${order.id}`)}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon={Package}
            title={t(`orders.queue.${view}.none`)}
            message={t('orders.queue.hint')}
          />
        }
      />
      <Sheet
        tall
        visible={isPickerOpen}
        title={t('orders.queue.selectPatient')}
        onClose={() => setPickerOpen(false)}
      >
        <PatientPicker
          onPick={({ id }) => {
            setPickerOpen(false);
            openNewOrderForPatient(id);
          }}
        />
      </Sheet>
    </>
  );
}
