import type { Patient } from '@dilasa/core/patients';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AdherenceStrip } from '@/plan/adherence/AdherenceStrip';
import { VitalsGrid } from '@/readings/VitalsGrid';
import { RowGroup } from '@/ui';
import { FactRow } from './FactRow';

/** From this window width, three tiles fit beside the sidebar and the list. */
const THREE_ACROSS_FROM = 1200;

export function VitalsSection({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const columns = useWindowDimensions().width >= THREE_ACROSS_FROM ? 3 : 2;
  const { latest, ranges, condition, allergies } = patient;
  return (
    <>
      <VitalsGrid latest={latest} ranges={ranges} columns={columns} />
      <AdherenceStrip patientId={patient.id} />
      <RowGroup>
        <FactRow icon={HeartPulse} label={t('patients.fields.condition')} value={condition} />
        <FactRow icon={ShieldAlert} label={t('patients.fields.allergies')} value={allergies} />
      </RowGroup>
    </>
  );
}
