import { useSession } from '@/session/store';
import type { Capture } from '@/video/room/devices';

const SIZE = { width: 640, height: 480 };
const FRAMES_A_SECOND = 12;
const COLOURS = {
  patient: { wall: '#F3DFC1', clothes: '#C8693A' },
  staff: { wall: '#CFE6E7', clothes: '#0B6470' },
};

/** A figure that sways and talks, so that a frozen picture is easy to tell from a live one. */
function drawFigure(pen: CanvasRenderingContext2D, seconds: number) {
  const isPatient = useSession.getState().user?.role === 'patient';
  const { wall, clothes } = COLOURS[isPatient ? 'patient' : 'staff'];
  const head = 320 + 12 * Math.sin(seconds * 1.5);
  function oval(colour: string, x: number, y: number, width: number, height = width) {
    pen.fillStyle = colour;
    pen.beginPath();
    pen.ellipse(x, y, width, height, 0, 0, 2 * Math.PI);
    pen.fill();
  }

  oval(wall, 320, 240, SIZE.width);
  oval(clothes, 320, 500, 190, 180);
  oval(isPatient ? '#D9D6D0' : '#25201E', head, 185, 92);
  oval('#B97A56', head, 215, 84, 92);
  for (const side of [-30, 30]) oval('#25201E', head + side, 205, 7);
  oval('#6B2F24', head, 258, 20, 6 + 4 * Math.sin(seconds * 9));
}

function drawnPicture() {
  const canvas = Object.assign(document.createElement('canvas'), SIZE);
  const pen = canvas.getContext('2d');
  const stream = canvas.captureStream(FRAMES_A_SECOND);
  // A tab in the background gets no animation frames, but it does get timers.
  const timer = setInterval(() => {
    if (pen && stream.active) drawFigure(pen, performance.now() / 1000);
    else clearInterval(timer);
  }, 1000 / FRAMES_A_SECOND);
  return stream.getTracks();
}

let audio: AudioContext | undefined;

/** A source at zero, since a track with no source sends nothing and would pass for a dead line. */
function silence() {
  audio ??= new AudioContext();
  const source = new ConstantSourceNode(audio, { offset: 0 });
  const sink = audio.createMediaStreamDestination();
  source.connect(sink);
  source.start();
  return sink.stream.getTracks();
}

export const fakeCapture: Capture = async (wanted) =>
  new MediaStream([...(wanted.audio ? silence() : []), ...(wanted.video ? drawnPicture() : [])]);
