import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { formatDate } from '@home-equipment/data/dates';
import { changedFields } from '@home-equipment/data/edits';
import type { Asset } from '@home-equipment/data/entities/asset';
import {
  type LifecycleTask,
  lifecycleTask,
} from '@home-equipment/data/entities/lifecycle-task';
import { dueAt } from '@home-equipment/data/rules/due';
import { lastDoneOn } from '@home-equipment/data/rules/reminders';

import DateField from '@app/components/DateField';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import NumberField from '@app/components/NumberField';
import Row from '@app/components/Row';
import TextField from '@app/components/TextField';
import { useDevice, usePropertyAccess, useToday } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import useLeave from '@app/hooks/useLeave';
import usePending from '@app/hooks/usePending';

const taskForm = lifecycleTask.input.pick({
  title: true,
  intervalDays: true,
  lastDoneAt: true,
});

interface Props {
  asset: Asset;
  task: LifecycleTask | null;
}

export default function TaskForm({ asset, task }: Props): ReactElement {
  const device = useDevice();
  const access = usePropertyAccess(asset.propertyId);
  const today = useToday();
  const confirm = useConfirm();
  const leave = useLeave();

  const { control, handleSubmit, formState } = useForm({
    // A browser lets a date be typed past the field's limit.
    resolver: zodResolver(
      taskForm.refine(({ lastDoneAt }) => !lastDoneAt || lastDoneAt <= today, {
        path: ['lastDoneAt'],
        error: 'Enter today or an earlier day',
      }),
    ),
    defaultValues: {
      title: task?.title ?? '',
      intervalDays: task?.intervalDays,
      lastDoneAt: task?.lastDoneAt ?? null,
    },
  });
  const timing = taskForm
    .omit({ title: true })
    .safeParse(useWatch({ control })).data;
  const due = timing && dueAt({ createdAt: today, ...task, ...timing }, asset);

  const save = handleSubmit(async values => {
    if (task) {
      const changes = changedFields('lifecycleTask', task, {
        ...values,
        ...lastDoneOn(task, values.lastDoneAt),
      });
      // A changed interval is no longer the maker's or the trade's.
      if ('intervalDays' in changes) changes.source = 'user';
      await device.update('lifecycleTask', task.id, changes);
    } else {
      await device.create('lifecycleTask', {
        ...values,
        propertyId: asset.propertyId,
        assetId: asset.id,
      });
    }
    leave();
  });

  const remove = usePending(async () => {
    const question = {
      title: 'Delete this task?',
      message: 'Its entries in the service log stay.',
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (!task || !(await confirm(question))) return;
    await device.delete('lifecycleTask', task.id);
    leave();
  });

  return (
    <FormModal
      title={task ? 'Edit task' : 'New task'}
      dirty={formState.isDirty}
      onSave={save}
      error={remove.error}
    >
      <Group>
        <TextField
          control={control}
          name="title"
          label="Task"
          placeholder="Replace the air filter"
        />
        <NumberField
          control={control}
          name="intervalDays"
          label="Repeat every"
          unit="days"
        />
        <DateField
          control={control}
          name="lastDoneAt"
          label="Last done"
          max={today}
          hint="When was it last done? A rough date will do."
        />
      </Group>
      {due && (
        <Group>
          <Row
            title="Next due"
            detail={formatDate(due)}
            tone={due < today ? 'danger' : undefined}
          />
        </Group>
      )}
      {task && access?.can('delete', 'lifecycleTask', task) && (
        <Group>
          <Row button destructive title="Delete task" onPress={remove.run} />
        </Group>
      )}
    </FormModal>
  );
}
