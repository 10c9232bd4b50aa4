import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/ui';

export function IncidentPlaceholder() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Siren}
        title={t('incidents.board.choose')}
        message={t('incidents.board.chooseDetail')}
      />
    </Screen>
  );
}
