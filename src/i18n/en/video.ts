export const video = {
  title: 'Video call',
  self: 'Your own picture',
  pictureOf: 'Video of {{name}}',
  phase: {
    asking: { title: 'Getting ready…', detail: 'If asked, allow the camera and the microphone.' },
    entering: { title: 'Connecting…', detail: 'This takes a few seconds.' },
    waiting: {
      title: 'Waiting for {{name}}',
      detail: 'Stay on this screen. The call starts by itself.',
    },
    linking: { title: 'Connecting to {{name}}…', detail: 'This takes a few seconds.' },
    talking: { title: '{{name}} is in the call', detail: 'Their camera is off.' },
    stalled: {
      title: 'No sound or picture is getting through',
      detail: 'The connection may be weak. Try again, or talk by phone.',
    },
  },
  vitals: 'Latest readings',
  theyAreMuted: 'Muted',
  mute: 'Mute',
  unmute: 'Unmute',
  cameraOff: 'Camera off',
  cameraOn: 'Camera on',
  leave: 'Leave',
  rejoin: 'Rejoin',
  tryAgain: 'Try again',
  byPhone: 'Call by phone',
  left: { title: 'You have left the call', detail: 'You can rejoin while the call is open.' },
  notOpen: 'You are not in the call',
  notYours: 'Only the patient and the host can join this call.',
  closePage: 'Close this page to go back to Dilasa.',
  microphone: {
    refused: {
      title: 'The camera and microphone are blocked',
      detail:
        "Allow them in the browser's settings for this site, beside the address. Then try again.",
    },
    unavailable: {
      title: 'The microphone is not working',
      detail: 'Close any other app that is using it, then try again.',
    },
  },
  camera: {
    refused: {
      title: 'The camera is blocked',
      detail:
        "You can still talk. To be seen, allow it in the browser's settings and press Camera on.",
    },
    unavailable: {
      title: 'The camera is not working',
      detail: 'You can still talk. Close any other app that is using it, and press Camera on.',
    },
  },
  noBrowser: 'The call needs a web browser, and none could be opened.',
};
