import type { Patient } from '@dilasa/core/patients';
import { medicineName, NO_DOSES, type Drug } from '@dilasa/core/prescriptions';
import { randomUUID } from 'expo-crypto';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { DrugSearch } from '@/drugs/DrugSearch';
import { Sheet, showToast, TextLink } from '@/ui';
import { Cautions } from './Cautions';
import { DirectionsForm } from './DirectionsForm';
import { usePrescribe } from './queries';

/** Asks for the drug, and then for its directions. */
export function PrescribeSheet({ patient, onClose }: { patient: Patient; onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const prescribe = usePrescribe(patient.id);
  const [draft, setDraft] = useState<{ id: string; drug: Drug }>();

  if (!draft) {
    return (
      <Sheet tall title={t('prescriptions.choose')} onClose={onClose}>
        <DrugSearch autoFocus onPick={(drug) => setDraft({ id: randomUUID(), drug })} />
      </Sheet>
    );
  }

  return (
    <DirectionsForm
      title={t('prescriptions.new')}
      drug={draft.drug}
      initial={{
        strength: '',
        doses: NO_DOSES,
        food: 'any_time',
        note: '',
        startsOn: today,
        endsOn: null,
      }}
      submitLabel={t('prescriptions.prescribe')}
      onSave={async (directions) => {
        const saved = await prescribe.mutateAsync({ ...directions, ...draft });
        showToast(t('prescriptions.prescribed', { medicine: medicineName(saved) }));
      }}
      onClose={onClose}
    >
      <TextLink
        icon={ChevronLeft}
        label={t('prescriptions.another')}
        className="-mb-2 -mt-1"
        onPress={() => setDraft(undefined)}
      />
      <Cautions patient={patient} {...draft} />
    </DirectionsForm>
  );
}
