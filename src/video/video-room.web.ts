import type { VideoRoom } from '@/platform/video-room';
import { WebRoom } from './WebRoom';

export const videoRoom: VideoRoom = { Room: WebRoom };
