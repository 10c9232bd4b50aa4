import type { Patient } from '@dilasa/core/patients';
import type { Prescription } from '@dilasa/core/prescriptions';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '@/api/paging';
import { useUser } from '@/session/store';
import { EmptyState, QueryView, Section } from '@/ui';
import { EditPrescriptionSheet } from './EditPrescriptionSheet';
import { EndedPrescriptions } from './EndedPrescriptions';
import { PrescribeSheet } from './PrescribeSheet';
import { PrescriptionList } from './PrescriptionList';
import { usePrescriptions } from './queries';

/** The Prescriptions tab of a patient's page. The cardiologist alone can change anything here. */
export function PrescriptionsSection({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const canEdit = useUser().role === 'cardiologist';
  const query = usePrescriptions(patient.id);
  const current = itemsOf(query.data);
  const [open, setOpen] = useState<Prescription | 'new'>();
  const close = () => setOpen(undefined);
  const link = { icon: Plus, label: t('prescriptions.prescribe'), onPress: () => setOpen('new') };

  return (
    <>
      <Section title={t('prescriptions.current')} link={canEdit ? link : undefined}>
        <QueryView query={query}>
          {() =>
            current.length > 0 ? (
              <PrescriptionList prescriptions={current} onPress={canEdit ? setOpen : undefined} />
            ) : (
              <EmptyState
                icon={Pill}
                title={t('prescriptions.none.title')}
                message={t(`prescriptions.none.${canEdit ? 'forCardiologist' : 'forOthers'}`)}
              />
            )
          }
        </QueryView>
      </Section>
      <EndedPrescriptions patientId={patient.id} />
      {open === 'new' ? (
        <PrescribeSheet patient={patient} onClose={close} />
      ) : (
        open && <EditPrescriptionSheet prescription={open} onClose={close} />
      )}
    </>
  );
}
