import { medicineName, type Prescription } from '@dilasa/core/prescriptions';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, showToast, TextLink } from '@/ui';
import { DirectionsForm } from './DirectionsForm';
import { useChangeDirections, useStopPrescription } from './queries';

interface EditPrescriptionSheetProps {
  prescription: Prescription;
  onClose: () => void;
}

/** Changes a prescription's directions, or stops it. */
export function EditPrescriptionSheet({ prescription, onClose }: EditPrescriptionSheetProps) {
  const { t } = useTranslation();
  const { id, patientId, drug, strength, doses, food, note, endsOn } = prescription;
  const change = useChangeDirections(patientId, id);
  const stop = useStopPrescription(patientId);
  const [isStopping, setStopping] = useState(false);
  const medicine = medicineName(prescription);

  function onStopped() {
    showToast(t('prescriptions.stopped', { medicine }));
    onClose();
  }

  return (
    <DirectionsForm
      title={t('prescriptions.edit')}
      drug={drug}
      initial={{ strength, doses, food, note, endsOn }}
      submitLabel={t('common.save')}
      onSave={async (directions) => {
        const saved = await change.mutateAsync(directions);
        showToast(t('prescriptions.changed', { medicine: medicineName(saved) }));
      }}
      onClose={onClose}
    >
      <TextLink
        tone="critical"
        icon={CircleStop}
        label={t('prescriptions.stop')}
        className="-mb-2 -mt-1"
        onPress={() => setStopping(true)}
      />
      <ConfirmSheet
        destructive
        visible={isStopping}
        title={t('prescriptions.stopTitle', { medicine })}
        message={t('prescriptions.stopDetail')}
        confirmLabel={t('prescriptions.stop')}
        busy={stop.isPending}
        error={stop.error}
        onConfirm={() => stop.mutate(id, { onSuccess: onStopped })}
        onClose={() => setStopping(false)}
      />
    </DirectionsForm>
  );
}
