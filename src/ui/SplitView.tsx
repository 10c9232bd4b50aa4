import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWide } from './use-wide';

interface SplitViewProps {
  list: ReactNode;
  /** The open item's screen, if one is open. */
  detail: ReactNode;
  /** Fills the detail's place on a wide window while nothing is open. */
  placeholder: ReactNode;
}

/** A list beside its detail on a wide window; on a narrow one, the detail covers the list. */
export function SplitView({ list, detail, placeholder }: SplitViewProps) {
  const wide = useWide();
  const narrowList = detail ? 'hidden' : 'flex-1';
  return (
    <View className="flex-1 flex-row bg-page">
      <View className={wide ? 'w-[360px] border-r border-line xl:w-[400px]' : narrowList}>
        {list}
      </View>
      {wide || detail ? <View className="flex-1">{detail || placeholder}</View> : null}
    </View>
  );
}
