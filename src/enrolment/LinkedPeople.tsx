import { formatPhone } from '@dilasa/core/input';
import type { Contact } from '@dilasa/core/people';
import { useTranslation } from 'react-i18next';
import { NoCaregiverRow } from '@/patients/NoCaregiverRow';
import { useStaff } from '@/staff/queries';
import { ROLE_ICONS } from '@/staff/role-icons';
import { Row, RowGroup, Text } from '@/ui';
import type { Profile } from './patient-form';

type Links = Pick<
  Profile,
  'name' | 'phone' | 'caregiver' | 'cardiologistId' | 'coachId' | 'careManagerId'
>;

/** Everyone whom a form would link, read back as it was understood. */
export function LinkedPeople({ links }: { links: Links }) {
  const { t } = useTranslation();
  const { data: staff = [] } = useStaff();
  const team = [links.cardiologistId, links.coachId, links.careManagerId].flatMap((id) =>
    staff.filter((member) => member.id === id),
  );

  const row = ({ role, name, phone }: Pick<Contact, 'role' | 'name'> & { phone?: string }) => (
    <Row key={role} icon={ROLE_ICONS[role]} title={name} detail={t(`common.roles.${role}`)}>
      {phone ? <Text variant="subheading">{formatPhone(phone)}</Text> : null}
    </Row>
  );

  return (
    <>
      <RowGroup>
        {row({ role: 'patient', name: links.name, phone: links.phone })}
        {links.caregiver ? row({ role: 'caregiver', ...links.caregiver }) : <NoCaregiverRow />}
      </RowGroup>
      <RowGroup>{team.map(({ role, name }) => row({ role, name }))}</RowGroup>
    </>
  );
}
