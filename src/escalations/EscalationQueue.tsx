import { escalationStatuses, type Escalation } from '@dilasa/core/escalations';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDetail } from '@/navigation/use-detail';
import { ChipGroup, EmptyState, IconButton } from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { EscalationCard } from './EscalationCard';
import { NewEscalationSheet } from './NewEscalationSheet';
import { useEscalations } from './queries';

/** Every patient's escalations. `tab` is the path under which one opens. */
export function EscalationQueue({ tab }: { tab: string }) {
  const { t } = useTranslation();
  const detail = useDetail(tab);
  const [status, setStatus] = useState<Escalation['status']>('open');
  const [isAdding, setAdding] = useState(false);

  const controls = (
    <View className="flex-row flex-wrap justify-between gap-2">
      <ChipGroup
        label={t('escalations.title')}
        options={escalationStatuses.map((value) => ({
          value,
          label: t(`escalations.status.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <IconButton icon={Plus} label={t('escalations.new.title')} onPress={() => setAdding(true)} />
    </View>
  );

  return (
    <>
      <PagedList
        query={useEscalations(status)}
        keyOf={({ id }) => id}
        header={controls}
        renderItem={(escalation) => (
          <EscalationCard
            escalation={escalation}
            selected={detail.isOpen(`escalations/${escalation.id}`)}
            onPress={() => detail.open(`escalations/${escalation.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon={Flag}
            title={t(`escalations.none.${status}`)}
            message={t('escalations.none.detail')}
          />
        }
      />
      {isAdding && (
        <NewEscalationSheet onOpened={() => setStatus('open')} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
