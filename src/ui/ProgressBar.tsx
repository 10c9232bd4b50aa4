import { View } from 'react-native';
import { progressRole, type ProgressProps } from './progress';

export function ProgressBar(progress: ProgressProps) {
  const role = progressRole(progress);
  return (
    <View {...role} className="h-2 overflow-hidden rounded-full bg-track">
      <View className="h-2 rounded-full bg-accent" style={{ width: `${role['aria-valuenow']}%` }} />
    </View>
  );
}
