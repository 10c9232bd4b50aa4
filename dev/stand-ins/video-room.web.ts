import { createElement } from 'react';
import type { VideoRoom } from '@/platform/video-room';
import { videoRoom } from '@/video/video-room';
import { WebRoom } from '@/video/WebRoom';
import { fakeCapture } from './fake-capture';

const KEY = 'dev-camera';

export const realCamera = {
  isChosen: () => localStorage.getItem(KEY) === 'real',
  choose: (isReal: boolean) => localStorage.setItem(KEY, isReal ? 'real' : 'fake'),
};

/** The real call with a drawn picture, so that a machine with no camera can try one. */
export const localVideoRoom: VideoRoom = {
  Room: (props) =>
    realCamera.isChosen()
      ? createElement(videoRoom.Room, props)
      : createElement(WebRoom, { ...props, capture: fakeCapture }),
};
