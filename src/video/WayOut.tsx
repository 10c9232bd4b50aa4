import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/ui';

/** A page cannot close the in-app browser that shows it, so there it only says how. */
export function WayOut({ onExit }: { onExit?: () => void }) {
  const { t } = useTranslation();
  if (onExit) return <Button variant="outline" label={t('common.done')} onPress={onExit} />;
  return (
    <Text tone="muted" className="py-3 text-center">
      {t('video.closePage')}
    </Text>
  );
}
