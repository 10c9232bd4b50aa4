import type { Patient } from '@dilasa/core/patients';
import { countComplete } from '@dilasa/core/training';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, QueryView, Row, RowGroup, Section, Sheet } from '@/ui';
import { CourseRing } from './CourseRing';
import { useCaregiverStandings } from './module-queries';
import { StandingRow } from './StandingRow';

/** The caregiver's progress, on the care team's page for a patient. */
export function CaregiverTraining({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const query = useCaregiverStandings(patient.id);
  const [isOpen, setIsOpen] = useState(false);
  const { caregiver } = patient;
  if (!caregiver) return null;

  return (
    <Section title={t('training.staff.title')}>
      <QueryView query={query}>
        {(standings) => (
          <Card flush>
            <Row
              leading={<CourseRing modules={standings} />}
              title={caregiver.name}
              detail={t('training.doneOf', {
                done: countComplete(standings),
                total: standings.length,
              })}
              onPress={() => setIsOpen(true)}
            />
          </Card>
        )}
      </QueryView>
      <Sheet visible={isOpen} title={t('training.staff.title')} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {query.data?.map((standing) => (
            <StandingRow key={standing.id} standing={standing} />
          ))}
        </RowGroup>
      </Sheet>
    </Section>
  );
}
