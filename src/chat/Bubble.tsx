import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

const OWN = 'self-end rounded-br-md border-accent-wash bg-accent-wash';
const RECEIVED = 'self-start rounded-bl-md border-line bg-card';

export function Bubble({ isOwn, children }: PropsWithChildren<{ isOwn: boolean }>) {
  return (
    <View
      className={`max-w-[88%] gap-0.5 rounded-card border px-3.5 py-2.5 ${isOwn ? OWN : RECEIVED}`}
    >
      {children}
    </View>
  );
}
