import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { DeferredWhileUnfocused } from '@/navigation/DeferredWhileUnfocused';
import { QueryView, Screen, ScreenHeader, Section } from '@/ui';
import { WeekAtAGlance } from './adherence/WeekAtAGlance';
import { Goals } from './Goals';
import { OtherMedicines } from './OtherMedicines';
import { RiskRow } from './RiskRow';
import { DayTasks } from './tasks/DayTasks';
import { PausedBanner } from './tasks/PausedBanner';
import { UnsentTicks } from './tasks/UnsentTicks';
import { useOwnPlan } from './tasks/use-own-plan';

export function PlanScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    // A tick on Today also changes this screen, and must not wait for it.
    <DeferredWhileUnfocused>
      <Screen>
        <ScreenHeader eyebrow={format.weekdayDate(useToday())} title={t('plan.title')} />
        <QueryView query={useOwnPlan()}>
          {(plan) => (
            <>
              <PausedBanner plan={plan} />
              {plan.items.length > 0 && <WeekAtAGlance plan={plan} />}
              <DayTasks plan={plan} />
              <UnsentTicks plan={plan} />
              <OtherMedicines patientId={plan.patientId} />
              <Section title={t('plan.goals.title')}>
                <Goals goals={plan.goals} />
                <RiskRow level={plan.riskLevel} />
              </Section>
            </>
          )}
        </QueryView>
      </Screen>
    </DeferredWhileUnfocused>
  );
}
