import { View } from 'react-native';
import type { ToggleProps } from './Checkbox';
import { Row } from './Row';

/** A row that turns something on or off. Put it in a `RowGroup`. */
export function Switch({ label, detail, icon, tone, disabled, value, onChange }: ToggleProps) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={label}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={`h-8 w-[52px] rounded-full p-1 ${value ? 'items-end bg-accent' : 'items-start bg-edge'}`}
        >
          <View className="h-6 w-6 rounded-full bg-card" />
        </View>
      }
      {...{ detail, icon, tone, disabled }}
    />
  );
}
