import { formatPhone } from '@dilasa/core/input';
import type { PatientSummary } from '@dilasa/core/patients';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '@/api/paging';
import { Avatar, QueryView, Row, RowGroup, Text } from '@/ui';
import { SearchField } from '@/ui/form';
import { MAX_SEARCH_LENGTH, usePatients } from './queries';
import { useSettled } from './use-settled';

const MOST_SHOWN = 20;

/** Finds one of the user's patients, for a sheet that must first ask whom it is about. */
export function PatientPicker({ onPick }: { onPick: (patient: PatientSummary) => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = usePatients(useSettled(typed.trim()));
  const patients = itemsOf(query.data).slice(0, MOST_SHOWN);

  return (
    <>
      <SearchField
        label={t('patients.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChange={setTyped}
      />
      <QueryView query={query}>
        {() =>
          patients.length === 0 ? (
            <Text tone="muted">{t(typed ? 'patients.noMatch.title' : 'patients.none.title')}</Text>
          ) : (
            <RowGroup>
              {patients.map((patient) => (
                <Row
                  key={patient.id}
                  leading={<Avatar name={patient.name} />}
                  title={patient.name}
                  detail={formatPhone(patient.phone)}
                  onPress={() => onPick(patient)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
}
