export const ecg = {
  title: 'ECG strips',
  none: 'No ECG strips yet',
  noneDetail: "A strip shows here when the patient's ECG device sends one.",
  facts: '{{seconds}} s · {{heartRate}} bpm by the device',
  scale: 'Single lead, {{speed}} mm/s, {{gain}} mm/mV. Shown as recorded, and not interpreted.',
  paper: 'The trace on ECG paper',
  seconds: '{{seconds}} s',
};
