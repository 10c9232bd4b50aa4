import { useSession } from '@/session/store';
import { deviceSimulator, useBluetooth } from '../stand-ins/device-bridge';
import { realCamera } from '../stand-ins/video-room.web';
import { MeasureForm } from './MeasureForm';

export function Devices({ onSend }: { onSend: () => void }) {
  const isPatient = useSession(({ user }) => user?.role === 'patient');
  const isDenied = useBluetooth(({ permission }) => permission === 'denied');

  function send(signal: () => void) {
    signal();
    onSend();
  }

  return (
    <>
      {!isPatient && <p>Devices talk to a patient’s phone. Sign in as one to use them.</p>}
      <fieldset disabled={!isPatient || isDenied}>
        <h2>Emergency</h2>
        <div className="dev-row">
          <button onClick={() => send(deviceSimulator.fall)}>Fall</button>
          <button onClick={() => send(deviceSimulator.erraticRate)}>Erratic rate</button>
        </div>
        <h2>Reading</h2>
        <MeasureForm onSend={onSend} />
      </fieldset>
      <label className="dev-check">
        <input
          type="checkbox"
          checked={isDenied}
          onChange={({ target }) =>
            deviceSimulator.setBluetooth(target.checked ? 'denied' : 'granted')
          }
        />
        Bluetooth denied
      </label>
      <label className="dev-check">
        <input
          type="checkbox"
          defaultChecked={realCamera.isChosen()}
          onChange={({ target }) => realCamera.choose(target.checked)}
        />
        Real camera in calls
      </label>
    </>
  );
}
