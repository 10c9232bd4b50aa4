import type { Task } from '@dilasa/core/plan';
import type { Day } from '@dilasa/core/time';
import { RowGroup } from '@/ui';
import { TaskRow } from './TaskRow';

/** Tasks to tick. A tick is for the day on screen, even if midnight has just passed. */
export function TaskList({ tasks, day }: { tasks: readonly Task[]; day: Day }) {
  return (
    <RowGroup>
      {tasks.map((task) => (
        <TaskRow key={task.item.id} task={task} day={day} />
      ))}
    </RowGroup>
  );
}
