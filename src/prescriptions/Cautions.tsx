import type { Patient } from '@dilasa/core/patients';
import { medicineName, shareIngredient, type Drug } from '@dilasa/core/prescriptions';
import Copy from 'lucide-react-native/icons/copy';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '@/api/paging';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui';
import { usePrescriptions } from './queries';
import { keepWithUnit } from './wording';

interface CautionsProps {
  patient: Patient;
  drug: Drug;
  /** The prescription being written, which is no repeat of itself. */
  id: string;
}

/** The patient's allergies, and any current medicine with the same ingredient. Neither blocks. */
export function Cautions({ patient, drug, id }: CautionsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { allergies } = patient;
  const repeats = itemsOf(usePrescriptions(patient.id).data).filter(
    (current) => current.id !== id && shareIngredient(current.drug, drug),
  );

  return (
    <>
      {allergies ? (
        <Banner
          tone="warning"
          icon={ShieldAlert}
          title={t('prescriptions.allergies', { allergies })}
        />
      ) : null}
      {repeats.length > 0 && (
        <Banner
          tone="warning"
          icon={Copy}
          title={t('prescriptions.overlap', {
            medicines: format.list(repeats.map(medicineName).map(keepWithUnit)),
          })}
          message={t('prescriptions.overlapDetail')}
        />
      )}
    </>
  );
}
