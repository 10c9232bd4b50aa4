import { useLocalSearchParams } from 'expo-router';
import { FirstAidCardScreen } from '@/first-aid/FirstAidCardScreen';

export default function FirstAidCardRoute() {
  const { card } = useLocalSearchParams<{ card: string }>();
  return <FirstAidCardScreen name={card} />;
}
