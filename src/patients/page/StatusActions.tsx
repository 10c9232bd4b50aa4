import type { Patient, PatientStatus } from '@dilasa/core/patients';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Row, RowGroup, Section, showToast } from '@/ui';
import { useChangePatient } from '../queries';
import { STATUS_ICONS } from '../status-icons';

const OFFERED: Record<PatientStatus, PatientStatus[]> = {
  active: ['paused', 'discharged'],
  paused: ['active', 'discharged'],
  discharged: ['active'],
};

const CONFIRMATION_KEYS = {
  active: 'patients.reactivated',
  paused: 'patients.inactive',
  discharged: 'patients.dischargeEffects',
} as const;

/** Pause, resume and discharge. */
export function StatusActions({ patient: { id, name, status } }: { patient: Patient }) {
  const { t } = useTranslation();
  const change = useChangePatient(id);
  const [asked, setAsked] = useState<PatientStatus>();

  function close() {
    setAsked(undefined);
    change.reset();
  }

  function moveTo(next: PatientStatus) {
    const onSuccess = () => {
      showToast(t(`patients.status.${next}.done`));
      close();
    };
    change.mutate({ status: next }, { onSuccess });
  }

  return (
    <Section title={t('patients.programme')}>
      <RowGroup>
        {OFFERED[status].map((next) => (
          <Row
            key={next}
            icon={STATUS_ICONS[next]}
            title={t(`patients.status.${next}.action`)}
            detail={t(`patients.status.${next}.when`)}
            onPress={() => setAsked(next)}
          />
        ))}
      </RowGroup>
      {asked && (
        <ConfirmSheet
          destructive={asked === 'discharged'}
          title={t(`patients.status.${asked}.question`, { name })}
          message={t(CONFIRMATION_KEYS[asked])}
          confirmLabel={t(`patients.status.${asked}.action`)}
          busy={change.isPending}
          error={change.error}
          onConfirm={() => moveTo(asked)}
          onClose={close}
        />
      )}
    </Section>
  );
}
