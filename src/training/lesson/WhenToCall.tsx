import type { Lesson } from '@dilasa/core/training';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { useAmbulanceNumber } from '@/api/programme';
import { useCaredFor } from '@/caregiver/use-cared-for';
import { Banner, CallAmbulanceButton, Points, Section } from '@/ui';
import { CallCareManager } from './CallCareManager';

export function WhenToCall({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const ambulance = useAmbulanceNumber();
  const { current: patient } = useCaredFor();
  return (
    <Section title={t('training.lesson.whenToCall')}>
      <Banner
        tone="critical"
        icon={Siren}
        title={t('training.lesson.callAmbulance', { ambulance })}
      >
        <Points points={lesson.callAmbulance} />
        <CallAmbulanceButton variant="dangerOutline" />
      </Banner>
      {lesson.callCareTeam.length > 0 && (
        <Banner tone="warning" icon={Phone} title={t('training.lesson.callCareTeam')}>
          <Points points={lesson.callCareTeam} />
          {patient && <CallCareManager patientId={patient.id} />}
        </Banner>
      )}
    </Section>
  );
}
