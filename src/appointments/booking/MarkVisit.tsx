import { visitOutcomes, type Appointment } from '@dilasa/core/appointments';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/ui';
import { ChipField } from '@/ui/form';
import { useMark } from '../queries';

const ICONS = { done: Check, missed: CalendarX };

export function MarkVisit({ visit }: { visit: Appointment }) {
  const { t } = useTranslation();
  const mark = useMark(visit);
  return (
    <>
      <ChipField
        label={t('appointments.mark.question')}
        options={visitOutcomes.map((value) => ({
          value,
          label: t(`appointments.status.${value}`),
          icon: ICONS[value],
        }))}
        value={
          mark.isPending
            ? mark.variables
            : visitOutcomes.find((outcome) => outcome === visit.status)
        }
        onChange={(outcome) => mark.mutate(outcome)}
      />
      <ErrorBanner error={mark.error} />
    </>
  );
}
