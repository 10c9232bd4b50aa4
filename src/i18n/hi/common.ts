import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'दिलासा',
  back: 'वापस',
  call: 'कॉल करें',
  callAmbulance: 'एम्बुलेंस बुलाएँ',
  callPerson: '{{name}} को कॉल करें',
  cancel: 'रद्द करें',
  change: 'बदलें',
  close: 'बंद करें',
  continue: 'आगे बढ़ें',
  done: 'हो गया',
  loading: 'लोड हो रहा है',
  remove: 'हटाएँ',
  retry: 'फिर कोशिश करें',
  save: 'सेव करें',
  settings: 'सेटिंग',
  roles: {
    patient: 'मरीज़',
    caregiver: 'देखभाल करने वाले',
    cardiologist: 'दिल के डॉक्टर',
    coach: 'कोच',
    care_manager: 'केयर मैनेजर',
  },
};
