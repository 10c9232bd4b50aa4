import { View } from 'react-native';
import { beginSos } from './actions';
import { HoldButton } from './HoldButton';
import { HoldHintSheet } from './HoldHintSheet';
import { useHold } from './use-hold';

export function SosButton() {
  const hold = useHold(() => beginSos('manual'));
  return (
    <View>
      <HoldButton hold={hold} />
      {hold.wasCutShort && <HoldHintSheet onClose={hold.reset} />}
    </View>
  );
}
