export { ChooseDeviceScreen as default } from '@/readings/entry/ChooseDeviceScreen';
