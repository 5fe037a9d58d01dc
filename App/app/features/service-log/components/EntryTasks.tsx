import { type ReactElement, useState } from 'react';

import type { TaskStanding } from '@home-equipment/data/rules/due';
import { replacesItsPart } from '@home-equipment/data/rules/task-parts';

import Group from '@app/components/Group';
import Row from '@app/components/Row';

interface Props {
  tasks: TaskStanding[];
  taskIds: string[];
  disabled: boolean;
  onToggle: (taskId: string) => void;
}

/** A task that replaces a part is ticked as that part. */
export default function EntryTasks({
  tasks,
  taskIds,
  disabled,
  onToggle,
}: Props): ReactElement {
  const [chosenAtFirst] = useState(taskIds);
  const offered = tasks.filter(
    ({ task, state }) =>
      !replacesItsPart(task) &&
      (chosenAtFirst.includes(task.id) || !(state === 'stopped' || disabled)),
  );
  return (
    <Group header="Tasks done">
      {offered.map(({ task }) => (
        <Row
          key={task.id}
          title={task.title}
          multiple
          checked={taskIds.includes(task.id)}
          disabled={disabled}
          onPress={() => onToggle(task.id)}
        />
      ))}
    </Group>
  );
}
