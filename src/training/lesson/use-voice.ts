import { useQuery } from '@tanstack/react-query';
import { getAvailableVoicesAsync } from 'expo-speech';
import { useUser } from '@/session/store';

/** The device's voice for the lessons' language, an Indian one if it has any. */
export function useVoice() {
  const { language } = useUser();
  const { data: voices = [] } = useQuery({
    queryKey: ['voices'],
    queryFn: () => getAvailableVoicesAsync(),
    meta: { persist: false },
  });
  const speakers = voices.filter((voice) => voice.language.split(/[-_]/)[0] === language);
  return speakers.find((voice) => voice.language.endsWith('IN')) ?? speakers[0];
}
