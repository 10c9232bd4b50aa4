// A phone has a camera, and its call runs in the in-app browser.
export { videoRoom as localVideoRoom } from '@/video/video-room';
