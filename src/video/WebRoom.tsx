import { useLazyModule } from '@/platform/use-lazy-module';
import type { VideoRoomProps } from '@/platform/video-room';
import { Doorway } from './Doorway';
import { useAdmission } from './queries';
import type { Capture } from './room/devices';

const fromDevices: Capture = (wanted) => navigator.mediaDevices.getUserMedia(wanted);

/** The WebRTC room, whose code is downloaded only when someone joins a call. */
export function WebRoom({
  ticket,
  onExit,
  capture = fromDevices,
}: VideoRoomProps & { capture?: Capture }) {
  const admission = useAdmission(ticket);
  const code = useLazyModule('call-room', () => import('./room/CallRoom'));

  return (
    <Doorway query={admission} onExit={onExit}>
      {(admitted) => (
        <Doorway query={code} onExit={onExit}>
          {({ CallRoom }) => <CallRoom admission={admitted} capture={capture} onExit={onExit} />}
        </Doorway>
      )}
    </Doorway>
  );
}
