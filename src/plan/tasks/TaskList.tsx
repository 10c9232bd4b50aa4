import { isDone, toggleTicks, type Task } from '@dilasa/core/plan';
import type { Day } from '@dilasa/core/time';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '@/outbox/hooks';
import { Checkbox, RowGroup, showToast } from '@/ui';
import { ITEM_ICONS } from '../icons';
import { detailOf, titleOf } from '../wording';
import { tickKind } from './tick-kind';

/** Tasks to tick. A tick is for the day on screen, even if midnight has just passed. */
export function TaskList({ tasks, day }: { tasks: readonly Task[]; day: Day }) {
  const { t } = useTranslation();
  const outbox = useOutbox();

  function toggle(task: Task) {
    const saving = toggleTicks(task, day).map((tick) => outbox.add(tickKind, tick));
    Promise.all(saving).catch(() => showToast(t('plan.ticks.notStored'), 'failed'));
  }

  return (
    <RowGroup>
      {tasks.map((task) => (
        <Checkbox
          key={task.item.id}
          icon={ITEM_ICONS[task.item.kind]}
          label={titleOf(t, task.item)}
          detail={detailOf(t, task.item)}
          value={isDone(task)}
          onChange={() => toggle(task)}
        />
      ))}
    </RowGroup>
  );
}
