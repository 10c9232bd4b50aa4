import { isDone, tasksOn } from '@dilasa/core/plan';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { ErrorBanner, Row, RowGroup, Section } from '@/ui';
import { PausedBanner } from './PausedBanner';
import { TaskList } from './TaskList';
import { UnsentTicks } from './UnsentTicks';
import { useOwnPlan } from './use-own-plan';

/** The day's tasks, on the patient's Home. */
export function TodayTasks() {
  const { t } = useTranslation();
  const today = useToday();
  const { data: plan, error, refetch } = useOwnPlan();
  const link = { label: t('plan.seePlan'), onPress: () => router.navigate('/plan') };

  if (!plan) {
    return (
      error && (
        <Section title={t('plan.todaysTasks')}>
          <ErrorBanner error={error} onRetry={() => void refetch()} />
        </Section>
      )
    );
  }

  const tasks = tasksOn(plan, today).filter(({ item }) => item.frequency === 'daily');
  const progress = { done: tasks.filter(isDone).length, total: tasks.length };
  return (
    <Section
      title={tasks.length > 0 ? t('plan.todayProgress', progress) : t('plan.todaysTasks')}
      link={link}
    >
      <PausedBanner plan={plan} />
      {tasks.length > 0 ? (
        <TaskList tasks={tasks} day={today} />
      ) : (
        <RowGroup>
          <Row icon={ListChecks} title={t('plan.none.today')} detail={t('plan.none.detail')} />
        </RowGroup>
      )}
      <UnsentTicks plan={plan} />
    </Section>
  );
}
