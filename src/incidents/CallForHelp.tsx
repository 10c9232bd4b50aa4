import type { Incident } from '@dilasa/core/incidents';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { CallAmbulanceButton, Text, ThemeScope } from '@/ui';
import { lastEntry } from './facts';
import { useIncidentWording } from './wording';

/** The red card at the head of the caregiver's emergency screen. */
export function CallForHelp({ incident }: { incident: Incident | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useIncidentWording();

  function news(live: Incident) {
    const ambulance = lastEntry(live, 'called_ambulance');
    const called =
      ambulance && t('incidents.emergency.ambulanceCalled', { time: format.time(ambulance.at) });
    return [...wording.account(live), wording.standing(live), called].filter(Boolean).join('\n');
  }

  return (
    <ThemeScope scheme="emergency" className="gap-2 rounded-card bg-page p-5">
      {incident && (
        <Text variant="eyebrow" tone="white">
          {wording.eyebrow(incident)}
        </Text>
      )}
      <Text variant="title" role="heading" aria-level={2}>
        {incident
          ? t('incidents.needsHelp', { name: format.shortName(incident.patientName) })
          : t('incidents.emergency.callFirst')}
      </Text>
      <Text aria-live="polite">{incident ? news(incident) : t('incidents.emergency.when')}</Text>
      <CallAmbulanceButton variant="onRed" className="mt-1.5" />
    </ThemeScope>
  );
}
