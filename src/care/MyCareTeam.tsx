import type { Patient } from '@dilasa/core/patients';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { dial } from '@/platform/dialler';
import { Avatar, IconButton, Row, RowGroup, Section } from '@/ui';

export function MyCareTeam({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const { careManager, cardiologist, coach, caregiver } = patient;
  const people = [careManager, cardiologist, coach, caregiver].filter((person) => person !== null);

  return (
    <Section title={t('care.team')}>
      <RowGroup>
        {people.map(({ id, name, role, phone }) => (
          <Row
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            detail={t(`common.roles.${role}`)}
            trailing={
              <IconButton
                icon={Phone}
                label={t('common.callPerson', { name })}
                onPress={() => void dial(phone)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
