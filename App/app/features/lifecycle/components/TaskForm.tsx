import { type ReactElement, useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { xor } from 'es-toolkit';

import { formatDate } from '@home-equipment/data/dates';
import { changedFields } from '@home-equipment/data/edits';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { LifecycleTask } from '@home-equipment/data/entities/lifecycle-task';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';
import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';
import {
  isOverdue,
  MONTH_NAMES,
  taskStandings,
} from '@home-equipment/data/rules/due';
import { upkeepOfTask } from '@home-equipment/data/rules/starting-tasks';
import { titleMeansReplacing } from '@home-equipment/data/rules/task-parts';
import { maintenanceTasks } from '@home-equipment/equipment-catalog';

import AppText from '@app/components/AppText';
import ChoiceField from '@app/components/ChoiceField';
import CustomRow from '@app/components/CustomRow';
import DateField from '@app/components/DateField';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import NumberField from '@app/components/NumberField';
import Row from '@app/components/Row';
import SwitchField from '@app/components/SwitchField';
import TextField from '@app/components/TextField';
import { useDevice, usePropertyAccess, useToday } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import useLeave from '@app/hooks/useLeave';
import usePending from '@app/hooks/usePending';

import {
  draftOf,
  fieldsOf,
  partNamedBy,
  REPEATS,
  taskSchemaOn,
} from '../taskDraft';

interface Props {
  asset: Asset;
  task: LifecycleTask | null;
  parts: BlueprintPart[];
  entries: ServiceEntry[];
}

export default function TaskForm({
  asset,
  task,
  parts,
  entries,
}: Props): ReactElement {
  const device = useDevice();
  const access = usePropertyAccess(asset.propertyId);
  const today = useToday();
  const confirm = useConfirm();
  const leave = useLeave();
  const schema = taskSchemaOn(today);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: draftOf(task),
  });
  const { control, setValue, getValues } = form;
  const values = useWatch({ control });
  const { title = '', repeats, months = [], partId } = values;

  // A new task's title suggests its part, until the user picks another.
  const suggested = useRef<string | null>(null);
  useEffect(() => {
    if (task || getValues('partId') !== suggested.current) return;
    suggested.current = partNamedBy(title, parts)?.id ?? null;
    setValue('partId', suggested.current);
    setValue('replacesPart', titleMeansReplacing(title));
  }, [task, title, parts, getValues, setValue]);

  const place = { propertyId: asset.propertyId, assetId: asset.id };
  const valid = schema.safeParse({ ...values, title: '-' }).data;
  const edited = valid && {
    ...place,
    trackedFrom: today,
    ...task,
    ...fieldsOf(valid, parts, task),
  };
  const [standing] = taskStandings({
    assets: [asset],
    tasks: edited ? [edited as LifecycleTask] : [],
    entries,
    parts,
  });
  const upkeep = task && upkeepOfTask(task, asset, maintenanceTasks);
  const disabled = !access?.can(
    task ? 'update' : 'create',
    'lifecycleTask',
    task ?? undefined,
  );
  const field = { control, disabled };

  const save = form.handleSubmit(async submitted => {
    const fields = fieldsOf(submitted, parts, task);
    if (task)
      await device.update(
        'lifecycleTask',
        task.id,
        changedFields('lifecycleTask', task, fields),
      );
    else
      await device.create('lifecycleTask', {
        ...fields,
        ...place,
        trackedFrom: today,
      });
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
    const declinedTasks = [
      ...asset.declinedTasks,
      ...(upkeep ? [upkeep.key] : []),
    ];
    await device.write([
      { action: 'delete', type: 'lifecycleTask', id: task.id },
      {
        action: 'update',
        type: 'asset',
        id: asset.id,
        fields: upkeep ? { declinedTasks } : {},
      },
    ]);
    leave();
  });

  return (
    <FormModal
      title={task ? 'Edit task' : 'New task'}
      dirty={form.formState.isDirty}
      onSave={disabled ? undefined : save}
      error={remove.error}
    >
      {upkeep && (
        <Group header="How to do it" footer={`Source: ${upkeep.source.title}`}>
          <CustomRow>
            <AppText variant="subhead">{upkeep.howTo}</AppText>
          </CustomRow>
        </Group>
      )}
      <Group>
        <TextField
          {...field}
          name="title"
          label="Task"
          placeholder="Replace the air filter"
        />
        <ChoiceField
          {...field}
          name="repeats"
          label="Repeats"
          options={REPEATS}
        />
        {repeats === 'interval' && (
          <NumberField
            {...field}
            name="intervalDays"
            label="Repeat every"
            unit="days"
          />
        )}
        {repeats === 'once' && (
          <DateField {...field} name="onceOn" label="Due on" required />
        )}
        <DateField
          {...field}
          name="lastDoneAt"
          label="Last done"
          max={today}
          hint="For work that is not in the log. A rough date will do."
        />
      </Group>
      {repeats === 'months' && (
        <Group header="Months">
          {MONTH_NAMES.map((name, index) => (
            <Row
              key={name}
              title={name}
              multiple
              checked={months.includes(index + 1)}
              disabled={disabled}
              onPress={() =>
                setValue('months', xor(months, [index + 1]), {
                  shouldDirty: true,
                })
              }
            />
          ))}
        </Group>
      )}
      {parts.length > 0 && (
        <Group>
          <ChoiceField
            {...field}
            name="partId"
            label="Part"
            noneLabel="None"
            options={parts
              .filter(part => !part.dismissed || part.id === partId)
              .map(part => ({ value: part.id, label: part.description }))}
          />
          {!!partId && (
            <SwitchField
              {...field}
              name="replacesPart"
              label="Replaces this part"
              hint="The part then goes on the shopping list."
            />
          )}
        </Group>
      )}
      {standing && (
        <Group>
          {standing.lastDone && standing.lastDone !== values.lastDoneAt && (
            <Row
              title="Last in the log"
              detail={formatDate(standing.lastDone)}
            />
          )}
          {standing.state !== 'stopped' && (
            <Row
              title={
                standing.state === 'noRecord'
                  ? 'No record; first due'
                  : 'Next due'
              }
              detail={formatDate(standing.due)}
              tone={isOverdue(standing, today) ? 'danger' : undefined}
            />
          )}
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
