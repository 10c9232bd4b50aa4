import type { DeviceKind } from '@dilasa/core/devices';
import type { ReadingType } from '@dilasa/core/readings';
import { useState, type SubmitEvent } from 'react';
import { deviceSimulator } from '../stand-ins/device-bridge';

interface Device {
  kind: DeviceKind;
  name: string;
  fields: [type: ReadingType, label: string, usual: number][];
}

const devices: Device[] = [
  {
    kind: 'bp',
    name: 'BP monitor',
    fields: [
      ['systolic', 'SYS', 128],
      ['diastolic', 'DIA', 82],
      ['heart_rate', 'bpm', 74],
    ],
  },
  {
    kind: 'oximeter',
    name: 'Oximeter',
    fields: [
      ['spo2', 'SpO2 %', 97],
      ['heart_rate', 'bpm', 74],
    ],
  },
  { kind: 'glucometer', name: 'Glucometer', fields: [['glucose', 'mg/dL', 126]] },
  { kind: 'scale', name: 'Scale', fields: [['weight', 'kg', 71.4]] },
  { kind: 'ecg', name: 'ECG', fields: [['heart_rate', 'bpm', 74]] },
  {
    kind: 'tracker',
    name: 'Tracker',
    fields: [
      ['steps', 'steps', 2140],
      ['heart_rate', 'bpm', 78],
    ],
  },
];

export function MeasureForm({ onSend }: { onSend: () => void }) {
  const [device, setDevice] = useState(devices[0]);

  function measure(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault();
    const inputs = Array.from(event.currentTarget.querySelectorAll('input'));
    const values = Object.fromEntries(inputs.map((input) => [input.name, input.valueAsNumber]));
    if (device) deviceSimulator.measure(device.kind, values);
    onSend();
  }

  return (
    <form onSubmit={measure}>
      <select
        aria-label="Simulated device"
        onChange={({ target }) => setDevice(devices[target.selectedIndex])}
      >
        {devices.map(({ kind, name }) => (
          <option key={kind}>{name}</option>
        ))}
      </select>
      <div key={device?.kind} className="dev-row">
        {device?.fields.map(([type, label, usual]) => (
          <label key={type}>
            <small>{label}</small>
            <input name={type} type="number" step="any" defaultValue={usual} required />
          </label>
        ))}
      </div>
      <button className="dev-primary">Send from the device</button>
    </form>
  );
}
