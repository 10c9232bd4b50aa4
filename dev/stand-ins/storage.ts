export { default as storage } from '@react-native-async-storage/async-storage';
export { tokenStore } from '@/platform/token-store';
