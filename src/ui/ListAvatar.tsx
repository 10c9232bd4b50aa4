import { View } from 'react-native';
import { Avatar } from './Avatar';

/** An avatar in a row that ends in a pill. In a narrow list it leaves its room to the name. */
export function ListAvatar({ name }: { name: string }) {
  return (
    <View className="hidden min-[384px]:flex min-[1024px]:hidden min-[1280px]:flex">
      <Avatar name={name} />
    </View>
  );
}
