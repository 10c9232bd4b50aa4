import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListAvatar, Row, useLargeText } from '@/ui';

interface PatientStatusRowProps {
  name: string;
  detail: string;
  pill: ReactNode;
  onPress?: () => void;
}

/** With large text, `pill` moves under the name, which would otherwise break within a word. */
export function PatientStatusRow({ name, detail, pill, onPress }: PatientStatusRowProps) {
  const isLargeText = useLargeText();

  if (isLargeText) {
    return (
      <Row title={name} detail={detail} onPress={onPress}>
        <View className="mt-1 flex-row">{pill}</View>
      </Row>
    );
  }
  return (
    <Row
      leading={<ListAvatar name={name} />}
      title={name}
      detail={detail}
      trailing={pill}
      onPress={onPress}
    />
  );
}
