import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useLargeText } from './use-large-text';

const widths = { 1: 'w-full', 2: 'w-1/2', 3: 'w-[33.33%]', 4: 'w-1/4' };

export interface GridProps extends PropsWithChildren {
  columns?: keyof typeof widths;
}

/** Equal columns. Give a child the class `grow` to make it as tall as its neighbours. */
export function Grid({ columns = 2, children }: GridProps) {
  const stacked = useLargeText();
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className={`p-[5px] ${widths[stacked ? 1 : columns]}`}>
            {child}
          </View>
        ))}
    </View>
  );
}
