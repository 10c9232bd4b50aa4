import { getAdapters } from '@/platform/adapters';
import { goBack } from '@/ui';
import { Doorway } from './Doorway';
import { useTicket } from './queries';

/** Gets the signed-in person a ticket, and hands it to the app's `VideoRoom`. */
export function TicketedRoom({ roomName }: { roomName: string }) {
  const { Room } = getAdapters().videoRoom;
  return (
    <Doorway query={useTicket(roomName)} onExit={goBack}>
      {({ ticket }) => <Room ticket={ticket} onExit={goBack} />}
    </Doorway>
  );
}
