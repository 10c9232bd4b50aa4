import { programmeDay, type Patient } from '@dilasa/core/patients';
import { ageOn, dayOf } from '@dilasa/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { TodaysCallButton } from '@/appointments/TodaysCallButton';
import { dial } from '@/platform/dialler';
import { Button, goBack, IconButton, ScreenHeader, useWide } from '@/ui';

export function PatientHeader({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const wide = useWide();
  const now = useNow();
  const { name, phone, dob, riskLevel, enrolledAt, status } = patient;

  const eyebrow = [
    t('patients.years', { count: ageOn(dayOf(now), dob) }),
    t(`patients.risk.${riskLevel}`),
    status !== 'discharged' && t('patients.day', { day: programmeDay(enrolledAt, now) }),
  ]
    .filter(Boolean)
    .join(' · ');

  const callLabel = t('common.callPerson', { name });
  const calls = (
    <View className="shrink flex-row flex-wrap justify-end gap-2">
      {wide ? (
        <Button
          size="small"
          variant="outline"
          icon={Phone}
          label={t('common.call')}
          accessibilityLabel={callLabel}
          onPress={() => dial(phone)}
        />
      ) : (
        <IconButton icon={Phone} label={callLabel} onPress={() => dial(phone)} />
      )}
      <TodaysCallButton patientId={patient.id} />
    </View>
  );

  // On a phone the buttons stand above, which leaves the name a whole line.
  return (
    <>
      {!wide && (
        <View className="flex-row justify-between">
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
          {calls}
        </View>
      )}
      <ScreenHeader eyebrow={eyebrow} title={name} action={wide && calls} />
    </>
  );
}
