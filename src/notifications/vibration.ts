import { noop } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

export const buzz = (milliseconds: number) => Vibration.vibrate(milliseconds);

export const pulse = () => void impactAsync(ImpactFeedbackStyle.Heavy).catch(noop);
