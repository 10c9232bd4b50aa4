import type { EmergencyCard, Incident } from '@dilasa/core/incidents';
import type { Vital } from '@dilasa/core/readings';
import { ageOn, dayOf } from '@dilasa/core/time';
import Activity from 'lucide-react-native/icons/activity';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { MedicinesRow } from '@/prescriptions/MedicinesRow';
import { useVitalWording } from '@/readings/wording';
import { Row, RowGroup } from '@/ui';
import { useIncidentWording } from './wording';

const URGENT_VITALS: Vital[] = ['blood_pressure', 'heart_rate', 'spo2', 'glucose'];

interface AmbulanceFactsProps {
  card: Omit<EmergencyCard, 'caregiver' | 'cardiologist' | 'careManager' | 'medicines'>;
  /** Undefined while they are not known, which must not read as none. */
  medicines: EmergencyCard['medicines'] | undefined;
  incident: Incident | undefined;
}

/** What an ambulance line asks, in the order that it asks. */
export function AmbulanceFacts({ card, medicines, incident }: AmbulanceFactsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useIncidentWording();
  const vitals = useVitalWording();
  const now = useNow();

  const { name, dob, address, condition, allergies, latest } = card;
  const readings = URGENT_VITALS.flatMap((vital) => latest[vital] ?? []).map(
    (one) =>
      `${vitals.shortName(one.vital)} ${vitals.value(one)} · ${format.ago(one.takenAt, now)}`,
  );

  return (
    <RowGroup>
      <Row icon={MapPin} title={address} detail={incident && wording.place(incident)} />
      <Row
        icon={UserRound}
        title={t('incidents.card.who', { name, age: ageOn(dayOf(now), dob) })}
        detail={condition}
      />
      <Row
        icon={ShieldAlert}
        tone={allergies ? 'warning' : 'accent'}
        title={
          allergies ? t('incidents.card.allergies', { allergies }) : t('incidents.card.noAllergies')
        }
      />
      {medicines && <MedicinesRow medicines={medicines} />}
      <Row
        icon={Activity}
        title={t(readings.length > 0 ? 'readings.latest' : 'readings.none')}
        detail={readings.join('\n')}
      />
    </RowGroup>
  );
}
