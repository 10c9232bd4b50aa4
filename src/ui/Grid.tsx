import { Children, isValidElement, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

const widths = { 1: 'w-full', 2: 'w-1/2', 3: 'w-[33.33%]', 4: 'w-1/4' };

/** From this text size, words no longer fit side by side on a phone. */
const STACKED_FROM_FONT_SCALE = 1.5;

export interface GridProps extends PropsWithChildren {
  columns?: keyof typeof widths;
}

/** Equal columns. Give a child the class `grow` to make it as tall as its neighbours. */
export function Grid({ columns = 2, children }: GridProps) {
  const stacked = useWindowDimensions().fontScale >= STACKED_FROM_FONT_SCALE;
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
