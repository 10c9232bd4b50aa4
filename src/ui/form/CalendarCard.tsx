import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** On a narrow phone it extends into the gutter, so each of seven columns is at least 44 wide. */
export function CalendarCard({ children }: PropsWithChildren) {
  return (
    <View className="-mx-4 rounded-card border border-line bg-card py-1 min-[384px]:mx-0 min-[384px]:px-1">
      {children}
    </View>
  );
}
