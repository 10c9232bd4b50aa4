import { Text, type TextProps } from 'react-native-svg';
import { useColors } from '@/ui';
import { typeStyle } from '@/ui/theme/typography';

export function AxisLabel(props: Pick<TextProps, 'x' | 'y' | 'textAnchor'> & { children: string }) {
  const { fontFamily, fontSize } = typeStyle('caption', props.children) ?? {};
  return <Text fill={useColors().muted} fontFamily={fontFamily} fontSize={fontSize} {...props} />;
}
