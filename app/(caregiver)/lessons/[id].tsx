import { useLocalSearchParams } from 'expo-router';
import { LessonScreen } from '@/training/lesson/LessonScreen';

export default function LessonRoute() {
  const { id, step } = useLocalSearchParams<{ id: string; step?: string }>();
  return <LessonScreen id={id} step={step} />;
}
