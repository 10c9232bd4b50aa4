import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/ui';
import { Lobby } from '../Lobby';
import { WayOut } from '../WayOut';
import type { Call } from './call';
import type { DeviceProblem } from './devices';
import { PhoneInstead } from './PhoneInstead';

interface OutsideProps {
  call: Call;
  /** What is wrong with the microphone. Null for someone who chose to leave. */
  problem: DeviceProblem | null;
  onExit?: () => void;
}

/** For someone who is out of a call and may go back in. */
export function Outside({ call, problem, onExit }: OutsideProps) {
  const { t } = useTranslation();
  const words = problem ? (`video.microphone.${problem}` as const) : 'video.left';
  return (
    <Lobby onExit={onExit}>
      <EmptyState
        icon={problem ? MicOff : PhoneOff}
        tone={problem ? 'warning' : 'accent'}
        title={t(`${words}.title`)}
        message={t(`${words}.detail`)}
      />
      <Button
        icon={Video}
        label={t(problem ? 'video.tryAgain' : 'video.rejoin')}
        onPress={call.join}
      />
      {problem && <PhoneInstead phone={call.other.phone} />}
      <WayOut onExit={onExit} />
    </Lobby>
  );
}
