import type { VideoRoom } from '@/platform/video-room';
import { InAppBrowserRoom } from './InAppBrowserRoom';

export const videoRoom: VideoRoom = { Room: InAppBrowserRoom };
