import type { Patient } from '@dilasa/core/patients';
import { overviewOf, vitals } from '@dilasa/core/readings';
import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { serverNow } from '@/api/clock';
import { EcgStrips } from '@/ecg/EcgStrips';
import { HistoryPanel } from '@/history/HistoryPanel';
import { AdherenceStrip } from '@/plan/adherence/AdherenceStrip';
import { VitalsGrid } from '@/readings/VitalsGrid';
import { useUser } from '@/session/store';
import { Row, RowGroup } from '@/ui';
import { FactRow } from './FactRow';

/** From this window width, three tiles fit beside the sidebar and the list. */
const THREE_ACROSS_FROM = 1200;

/** The vital that most needs a look, or else the first that has been measured. */
function mostTelling({ latest }: Patient) {
  const overview = overviewOf(latest, serverNow());
  if (overview.state === 'out_of_range') return overview.worst.vital;
  return vitals.find((vital) => latest[vital]) ?? 'blood_pressure';
}

interface VitalsSectionProps {
  patient: Patient;
  /** For a side panel: two columns of tiles, and no link to another section. */
  narrow?: boolean;
}

export function VitalsSection({ patient, narrow = false }: VitalsSectionProps) {
  const { t } = useTranslation();
  const columns = useWindowDimensions().width >= THREE_ACROSS_FROM && !narrow ? 3 : 2;
  const isCardiologist = useUser().id === patient.cardiologistId;
  const [vital, setVital] = useState(() => mostTelling(patient));
  const { latest, ranges, condition, allergies } = patient;
  return (
    <>
      <VitalsGrid
        latest={latest}
        ranges={ranges}
        columns={columns}
        selected={vital}
        onPress={setVital}
      />
      <HistoryPanel titled patientId={patient.id} vital={vital} />
      <AdherenceStrip patientId={patient.id} />
      <RowGroup>
        <FactRow icon={HeartPulse} label={t('patients.fields.condition')} value={condition} />
        <FactRow icon={ShieldAlert} label={t('patients.fields.allergies')} value={allergies} />
        {!narrow && (
          <Row
            icon={Ruler}
            title={t('ranges.tab')}
            onPress={() => router.setParams({ section: 'ranges' })}
          />
        )}
      </RowGroup>
      {isCardiologist && <EcgStrips patientId={patient.id} />}
    </>
  );
}
