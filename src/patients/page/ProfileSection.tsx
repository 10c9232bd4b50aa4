import { formatPhone } from '@dilasa/core/input';
import type { Patient } from '@dilasa/core/patients';
import Cake from 'lucide-react-native/icons/cake';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { RowGroup, Section } from '@/ui';
import { FactRow } from './FactRow';
import { StatusActions } from './StatusActions';
import { useEditLink } from './use-edit-link';

export function ProfileSection({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const format = useFormat();
  const editLink = useEditLink(patient.id);
  const { phone, dob, address, enrolledAt } = patient;
  return (
    <>
      <Section title={t('patients.details')} link={editLink}>
        <RowGroup>
          <FactRow
            icon={Smartphone}
            label={t('patients.fields.phone')}
            value={formatPhone(phone)}
          />
          <FactRow icon={Cake} label={t('patients.fields.dob')} value={format.fullDate(dob)} />
          <FactRow icon={MapPin} label={t('patients.fields.address')} value={address} />
          <FactRow
            icon={CalendarCheck}
            label={t('patients.enrolledOn')}
            value={format.fullDate(enrolledAt)}
          />
        </RowGroup>
      </Section>
      {editLink && <StatusActions patient={patient} />}
    </>
  );
}
