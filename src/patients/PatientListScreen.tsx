import type { PatientSummary } from '@dilasa/core/patients';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListPane } from '@/navigation/ListPane';
import { useDetail } from '@/navigation/use-detail';
import { useUser } from '@/session/store';
import { NotificationsBanner } from '@/settings/NotificationsBanner';
import { Button, EmptyState } from '@/ui';
import { SearchField } from '@/ui/form';
import { PagedList } from '@/ui/PagedList';
import { PatientRow } from './PatientRow';
import { MAX_SEARCH_LENGTH, usePatients } from './queries';
import { useSettled } from './use-settled';

/** `4 of 212 need you`, of all the user's patients whatever they search for. */
function useHeadcount() {
  const { t } = useTranslation();
  const { total, withAlerts } = usePatients().data?.pages[0] ?? {};
  if (!total) return undefined;
  if (!withAlerts) return t('patients.count', { count: total });
  return t('patients.needYou', { count: withAlerts, total });
}

export function PatientListScreen() {
  const { t } = useTranslation();
  const isManager = useUser().role === 'care_manager';
  const detail = useDetail('/patients');
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const renderPatient = useCallback(
    (patient: PatientSummary) => (
      <PatientRow
        patient={patient}
        selected={detail.isOpen(patient.id)}
        onPress={() => detail.open(patient.id)}
      />
    ),
    [detail],
  );

  const managerActions = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        size="small"
        className="grow"
        icon={UserRoundPlus}
        label={t('enrolment.title')}
        onPress={() => router.push('/patients/enrol')}
      />
      <Button
        size="small"
        variant="outline"
        className="grow"
        icon={IdCard}
        label={t('staff.title')}
        onPress={() => detail.open('staff')}
      />
    </View>
  );

  return (
    <ListPane
      eyebrow={useHeadcount()}
      title={t('patients.title')}
      controls={
        <SearchField
          label={t('patients.search')}
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChange={setTyped}
        />
      }
    >
      <PagedList
        // Each search starts at the top.
        key={search}
        query={usePatients(search)}
        header={!search && (isManager ? managerActions : <NotificationsBanner />)}
        renderItem={renderPatient}
        empty={
          search ? (
            <EmptyState
              icon={SearchX}
              title={t('patients.noMatch.title')}
              message={t('patients.noMatch.detail')}
            />
          ) : (
            <EmptyState
              icon={UsersRound}
              title={t('patients.none.title')}
              message={t(isManager ? 'patients.none.forManager' : 'patients.none.forClinician')}
            />
          )
        }
      />
    </ListPane>
  );
}
