import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { addDays } from '@home-equipment/data/dates';
import { isOverdue, type TaskStanding } from '@home-equipment/data/rules/due';
import { describeDue } from '@home-equipment/data/rules/reminders';

import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import Row from '@app/components/Row';
import { useDevice, usePropertyAccess, useToday } from '@app/data';
import useActionMenu from '@app/hooks/useActionMenu';
import useToast from '@app/hooks/useToast';

import { useMarkDone } from '../hooks/useMarkDone';

const DAYS_AGO = [
  { label: 'Today', value: 0 },
  { label: 'About a month ago', value: 30 },
  { label: 'About 6 months ago', value: 182 },
  { label: 'About a year ago', value: 365 },
  { label: 'Pick a date…', value: -1 },
];

interface Props {
  item: TaskStanding;
  note: string;
  onPress?: () => void;
}

function whenOf(
  { task, state, due, lastDone }: TaskStanding,
  today: string,
): string {
  if (state === 'tracked') return describeDue(due, today);
  if (state === 'noRecord') return 'No record of when it was last done';
  return task.onceOn && lastDone ? 'Done' : 'No reminders';
}

export default function DueTaskRow({
  item,
  note,
  onPress,
}: Props): ReactElement {
  const { task, state, lastDone } = item;
  const navigation = useNavigation();
  const device = useDevice();
  const today = useToday();
  const access = usePropertyAccess(task.propertyId);
  const choose = useActionMenu();
  const toast = useToast();
  const markDone = useMarkDone();
  const canMark =
    state !== 'stopped' &&
    lastDone !== today &&
    access?.can('create', 'serviceEntry');
  const when = whenOf(item, today);

  async function sayWhen(): Promise<void> {
    const days = await choose({
      title: `${task.title}: when was it last done?`,
      options: DAYS_AGO,
    });
    if (days === undefined) return;
    if (days === 0) return markDone([item]);
    if (days < 0)
      return navigation.navigate('EditTask', {
        assetId: task.assetId,
        taskId: task.id,
      });
    await device.update('lifecycleTask', task.id, {
      lastDoneAt: addDays(today, -days),
    });
  }

  const [label, name, act] =
    state === 'noRecord'
      ? (['When?', 'Say when it was done', sayWhen] as const)
      : (['Done', 'Mark done', () => markDone([item])] as const);
  return (
    <Row
      title={task.title}
      subtitle={when}
      accessibilityLabel={`${task.title}, ${when}, ${note}`}
      tone={isOverdue(item, today) ? 'danger' : undefined}
      badge={
        lastDone === today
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
            label={label}
            accessibilityLabel={`${name}: ${task.title}`}
            onPress={() =>
              act().catch((error: Error) =>
                toast(error.message, { tone: 'danger' }),
              )
            }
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
