import { View } from 'react-native';
import { Avatar } from './Avatar';

/** An avatar in a row that ends in a pill. On the narrowest phones it leaves its room to the name. */
export function ListAvatar({ name }: { name: string }) {
  return (
    <View className="hidden min-[360px]:flex">
      <Avatar name={name} />
    </View>
  );
}
