import { habitKinds, tasksOn, type Plan, type PlanItem } from '@dilasa/core/plan';
import { doseTimes } from '@dilasa/core/prescriptions';
import { shiftDay } from '@dilasa/core/time';
import { useFocusEffect } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { Banner, EmptyState, Section, Segmented } from '@/ui';
import { TaskList } from './TaskList';

const GROUPS = [...doseTimes, ...habitKinds, 'weekly'] as const;

const groupOf = ({ frequency, dose, kind }: PlanItem) =>
  frequency === 'weekly' ? frequency : (dose?.time ?? kind);

/** Today's tasks or yesterday's: medicines by time of day, then diet, exercise and weekly ones. */
export function DayTasks({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const today = useToday();
  const yesterday = shiftDay(today, -1);
  const [chosen, setChosen] = useState(today);
  // Whoever comes back to this tab must not take yesterday's list for today's.
  useFocusEffect(useCallback(() => setChosen(today), [today]));

  const isYesterday = chosen === yesterday;
  const tasks = tasksOn(plan, chosen);
  const groups = GROUPS.map((name) => ({
    name,
    tasks: tasks.filter(({ item }) => groupOf(item) === name),
  })).filter((group) => group.tasks.length > 0);

  return (
    <>
      <Segmented
        label={t('plan.day')}
        options={[
          { value: yesterday, label: t('plan.yesterday') },
          { value: today, label: t('format.today') },
        ]}
        value={chosen}
        onChange={setChosen}
      />
      {isYesterday && tasks.length > 0 && (
        <Banner
          tone="accent"
          icon={Info}
          title={t('plan.lookingBack.title')}
          message={t('plan.lookingBack.detail')}
        />
      )}
      {groups.map((group) => (
        <Section key={group.name} title={t(`plan.groups.${group.name}`)}>
          <TaskList tasks={group.tasks} day={chosen} />
        </Section>
      ))}
      {tasks.length === 0 && (
        <EmptyState
          icon={ListChecks}
          title={t(isYesterday ? 'plan.none.yesterday' : 'plan.none.today')}
          message={t('plan.none.detail')}
        />
      )}
    </>
  );
}
