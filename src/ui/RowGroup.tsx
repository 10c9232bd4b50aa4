import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { InRowGroup } from './Row';

/** Rows in one card, with a hairline between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card flush>
      {/* Every row draws the line above it; the first one's is tucked under the card's edge. */}
      <View className="-mt-px">
        <InRowGroup value>{children}</InRowGroup>
      </View>
    </Card>
  );
}
