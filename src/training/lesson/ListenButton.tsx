import type { Lesson } from '@dilasa/core/training';
import { useFocusEffect } from 'expo-router';
import * as Speech from 'expo-speech';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmbulanceNumber } from '@/api/programme';
import { IconButton } from '@/ui';
import { narration } from './narration';
import type { Place } from './use-reading-place';
import { useVoice } from './use-voice';

interface ListenButtonProps {
  lesson: Lesson;
  from: Place;
  /** Called as the voice comes to each section, so that the page can follow. */
  onReach: (place: Place) => void;
}

/** Reads the lesson aloud. A device with no voice for its language shows no button. */
export function ListenButton({ lesson, from, onReach }: ListenButtonProps) {
  const { t } = useTranslation();
  const ambulance = useAmbulanceNumber();
  const voice = useVoice();
  const [isSpeaking, setIsSpeaking] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isSpeaking) return;
      return () => {
        setIsSpeaking(false);
        void Speech.stop();
      };
    }, [isSpeaking]),
  );

  if (!voice) return null;
  const stop = () => setIsSpeaking(false);

  // Line by line, as browsers cut a long utterance short.
  const speak = () => {
    setIsSpeaking(true);
    const utterances = narration(lesson, from, t, ambulance).flatMap(({ place, lines }) =>
      lines.map((line, index) => ({ line, onStart: index ? undefined : () => onReach(place) })),
    );
    utterances.forEach(({ line, onStart }, index) =>
      Speech.speak(line, {
        voice: voice.identifier,
        language: voice.language,
        // The app's default iOS audio session is muted by the silent switch.
        useApplicationAudioSession: false,
        onStart,
        onDone: index === utterances.length - 1 ? stop : undefined,
        onError: stop,
      }),
    );
  };

  return isSpeaking ? (
    <IconButton
      icon={Square}
      variant="ink"
      label={t('training.lesson.stopListening')}
      onPress={stop}
    />
  ) : (
    <IconButton icon={Volume2} label={t('training.lesson.listen')} onPress={speak} />
  );
}
