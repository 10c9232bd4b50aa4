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
  const deactivate = useDeactivateStaff(member.id);
  const [successorId, setSuccessorId] = useState<string>();
  const { name, patientCount } = member;
  const lacksSuccessor = deactivate.error?.fields.successorId !== undefined;

  const confirm = () =>
    deactivate.mutate(successorId, {
      onSuccess() {
        showToast(t('staff.deactivate.done', { name }));
        onClose();
      },
    });

  return (
    <ConfirmSheet
      destructive
      title={t('staff.deactivate.title', { name })}
      message={t('staff.deactivate.detail')}
      confirmLabel={t(patientCount > 0 ? 'staff.deactivate.handOver' : 'staff.deactivate.action')}
      busy={deactivate.isPending}
      error={!lacksSuccessor && deactivate.error}
      onConfirm={confirm}
      onClose={onClose}
    >
      {(patientCount > 0 || lacksSuccessor || successorId !== undefined) && (
        <StaffPicker
          role={role}
          exceptId={member.id}
          label={t('staff.deactivate.successor', { count: patientCount })}
          value={successorId}
          error={lacksSuccessor ? t('errors.field.unknown_staff') : undefined}
          onChange={(id) => {
            setSuccessorId(id);
            deactivate.reset();
          }}
        />
      )}
    </ConfirmSheet>
  );
}
