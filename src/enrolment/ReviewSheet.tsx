import { formatPhone } from '@dilasa/core/input';
import type { Contact } from '@dilasa/core/people';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCaregiverRow } from '@/patients/NoCaregiverRow';
import { useKnownCaregiver } from '@/patients/queries';
import { useStaff } from '@/staff/queries';
import { Banner, ConfirmSheet, Row, RowGroup, Text } from '@/ui';
import type { Profile } from './patient-form';
import { ROLE_ICONS } from './role-icons';

interface ReviewSheetProps extends PropsWithChildren {
  profile: Pick<Profile, 'name' | 'phone'> & Partial<Profile>;
  /** The number of the caregiver who is linked already. */
  linkedPhone?: string;
  message: string;
  confirmLabel: string;
  save: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

/** Reads back everyone whom a form would link, before anyone is. */
export function ReviewSheet(props: ReviewSheetProps) {
  const { profile, linkedPhone, save, onConfirm, children, ...sheet } = props;
  const { name, phone, caregiver, cardiologistId, coachId, careManagerId } = profile;
  const { t } = useTranslation();
  const { data: staff = [] } = useStaff();
  // One wrong digit could link another family's caregiver, so confirming waits for this answer.
  const known = useKnownCaregiver(caregiver?.phone === linkedPhone ? undefined : caregiver?.phone);
  const knownName = known.data?.name;
  const team = [cardiologistId, coachId, careManagerId].flatMap(
    (id) => staff.find((member) => member.id === id) ?? [],
  );

  const row = (person: Pick<Contact, 'role' | 'name'>, number?: string) => (
    <Row
      key={person.role}
      icon={ROLE_ICONS[person.role]}
      title={person.name}
      detail={t(`common.roles.${person.role}`)}
    >
      {number && <Text variant="subheading">{formatPhone(number)}</Text>}
    </Row>
  );

  return (
    <ConfirmSheet
      {...sheet}
      title={t('enrolment.confirm.title')}
      cancelLabel={t('enrolment.confirm.correct')}
      busy={save.isPending || known.isLoading}
      error={save.error ?? known.error}
      onConfirm={known.isError ? () => void known.refetch() : onConfirm}
    >
      {children}
      {knownName && (
        <Banner
          urgent
          tone="warning"
          icon={UsersRound}
          title={t('enrolment.confirm.known', { name: knownName })}
          message={t('enrolment.confirm.knownDetail')}
        />
      )}
      <RowGroup>
        {row({ role: 'patient', name }, phone)}
        {caregiver ? (
          row({ role: 'caregiver', name: knownName ?? caregiver.name }, caregiver.phone)
        ) : (
          <NoCaregiverRow />
        )}
      </RowGroup>
      <RowGroup>{team.map((member) => row(member))}</RowGroup>
    </ConfirmSheet>
  );
}
