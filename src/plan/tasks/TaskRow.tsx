import { isDone, toggleTicks, type Task } from '@dilasa/core/plan';
import type { Day } from '@dilasa/core/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { useOutbox } from '@/outbox/hooks';
import { Checkbox, showToast, useOptimisticValue } from '@/ui';
import { ITEM_ICONS } from '../icons';
import { detailOf, titleOf } from '../wording';
import { tickKind } from './tick-kind';

interface TaskRowProps {
  task: Task;
  day: Day;
}

/** `task` is rebuilt at every tick, so it is compared by content. */
const arePropsEqual = (previous: TaskRowProps, next: TaskRowProps) =>
  previous.day === next.day &&
  previous.task.item === next.task.item &&
  shallow(previous.task.doneOn, next.task.doneOn);

export const TaskRow = memo(function TaskRow({ task, day }: TaskRowProps) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const [shownTask, updateTask] = useOptimisticValue(task);

  function saveTicks() {
    const writes = toggleTicks(shownTask, day).map((tick) => outbox.add(tickKind, tick));
    return Promise.all(writes).catch(() => showToast(t('plan.ticks.notStored'), 'failed'));
  }

  function toggleTask() {
    void updateTask({ ...task, doneOn: isDone(shownTask) ? [] : [day] }, saveTicks);
  }

  return (
    <Checkbox
      icon={ITEM_ICONS[task.item.kind]}
      label={titleOf(t, task.item)}
      detail={detailOf(t, task.item)}
      value={isDone(shownTask)}
      onChange={toggleTask}
    />
  );
}, arePropsEqual);
