import type { ReactElement } from 'react';

import {
  describeDue,
  type DueTask,
} from '@home-equipment/data/rules/reminders';

import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import Row from '@app/components/Row';
import { usePropertyAccess, useToday } from '@app/data';

import { useMarkDone } from '../hooks/useMarkDone';

interface Props {
  item: DueTask;
  note: string;
  onPress?: () => void;
}

export default function DueTaskRow({
  item,
  note,
  onPress,
}: Props): ReactElement {
  const { task, due } = item;
  const today = useToday();
  const access = usePropertyAccess(task.propertyId);
  const markDone = useMarkDone();
  const canMark =
    task.lastDoneAt !== today && access?.can('update', 'lifecycleTask', task);
  const when = describeDue(due, today);
  return (
    <Row
      title={task.title}
      subtitle={when}
      accessibilityLabel={`${task.title}, ${when}, ${note}`}
      tone={due < today ? 'danger' : undefined}
      badge={
        task.lastDoneAt === today
          ? { label: 'Done today', tone: 'success', icon: 'check' }
          : undefined
      }
      onPress={onPress}
      chevron={false}
      trailing={
        canMark ? (
          <Button
            small
            variant="secondary"
            label="Done"
            accessibilityLabel={`Mark done: ${task.title}`}
            onPress={() => markDone(item)}
          />
        ) : undefined
      }
    >
      <AppText variant="footnote" tone="neutral">
        {note}
      </AppText>
    </Row>
  );
}
