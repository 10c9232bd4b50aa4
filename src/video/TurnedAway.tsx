import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '@/api/api-error';
import { EmptyState } from '@/ui';
import { Lobby } from './Lobby';
import { WayOut } from './WayOut';

export function TurnedAway({ code, onExit }: { code: ErrorCode; onExit?: () => void }) {
  const { t } = useTranslation();
  return (
    <Lobby onExit={onExit}>
      <EmptyState
        icon={VideoOff}
        title={t('video.notOpen')}
        message={code === 'forbidden' ? t('video.notYours') : t(`errors.call.${code}`)}
      />
      <WayOut onExit={onExit} />
    </Lobby>
  );
}
