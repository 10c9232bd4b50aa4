import type { StaffMember, StaffRole } from '@dilasa/core/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, showToast } from '@/ui';
import { useDeactivateStaff } from './queries';
import { StaffPicker } from './StaffPicker';

interface DeactivateSheetProps {
  member: StaffMember;
  role: StaffRole;
  onClose: () => void;
}

export function DeactivateSheet({ member, role, onClose }: DeactivateSheetProps) {
  const { t } = useTranslation();
  const { id, name, patientCount } = member;
  const [successorId, setSuccessorId] = useState<string>();
  const [hasTried, setHasTried] = useState(false);
  const deactivate = useDeactivateStaff(id, () => {
    showToast(t('staff.deactivate.done', { name }));
    onClose();
  });
  const hasPatients = patientCount > 0;
  const lacksSuccessor = hasPatients && !successorId;

  return (
    <ConfirmSheet
      destructive
      title={t('staff.deactivate.title', { name })}
      message={t('staff.deactivate.detail')}
      confirmLabel={t(hasPatients ? 'staff.deactivate.handOver' : 'staff.deactivate.action')}
      busy={deactivate.isPending}
      error={deactivate.error}
      onConfirm={() => (lacksSuccessor ? setHasTried(true) : deactivate.mutate(successorId))}
      onClose={onClose}
    >
      {hasPatients && (
        <StaffPicker
          role={role}
          exceptId={id}
          label={t('staff.deactivate.successor', { count: patientCount })}
          error={hasTried && lacksSuccessor ? t('staff.deactivate.noSuccessor') : undefined}
          value={successorId}
          onChange={setSuccessorId}
        />
      )}
    </ConfirmSheet>
  );
}
