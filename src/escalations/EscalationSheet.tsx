import { useTranslation } from 'react-i18next';
import { QueryView, Sheet } from '@/ui';
import { EscalationView } from './EscalationView';
import { useEscalation } from './queries';

export function EscalationSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('escalations.one')} onClose={onClose}>
      <QueryView query={useEscalation(id)}>
        {(escalation) => <EscalationView escalation={escalation} />}
      </QueryView>
    </Sheet>
  );
}
