import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { difference, groupBy, partition, union, xor } from 'es-toolkit';
import { z } from 'zod';

import { calendarDate } from '@home-equipment/data/fields';
import type { TaskStanding } from '@home-equipment/data/rules/due';
import { plainCode } from '@home-equipment/data/words';

import DateField from '@app/components/DateField';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useProperties, useToday } from '@app/data';
import useLeave from '@app/hooks/useLeave';

import { useMarkDone } from '../hooks/useMarkDone';
import { whereIs } from '../wording';

export default function DoneTogetherForm({
  items,
}: {
  items: TaskStanding[];
}): ReactElement {
  const today = useToday();
  const properties = useProperties();
  const markDone = useMarkDone();
  const leave = useLeave();
  const [chosen, setChosen] = useState<TaskStanding[]>([]);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        date: calendarDate.refine(
          date => date <= today,
          'Enter today or an earlier day',
        ),
      }),
    ),
    defaultValues: { date: today },
  });
  const save = handleSubmit(async ({ date }) => {
    if (!chosen.length) throw new Error('Tick the tasks that were done.');
    await markDone(chosen, date);
    leave();
  });
  const [sets, singles] = partition(
    Object.values(groupBy(items, ({ task }) => plainCode(task.title))),
    alike => alike.length > 1,
  );
  const rowOf = (item: TaskStanding): ReactElement => (
    <Row
      key={item.task.id}
      title={item.task.title}
      subtitle={whereIs(item.asset, properties)}
      multiple
      checked={chosen.includes(item)}
      onPress={() => setChosen(xor(chosen, [item]))}
    />
  );

  return (
    <FormModal title="Mark done" dirty={chosen.length > 0} onSave={save}>
      <Group>
        <DateField
          control={control}
          name="date"
          label="Done on"
          required
          max={today}
        />
      </Group>
      {!items.length && <Group empty="Nothing is due soon." />}
      {sets.map(alike => {
        const isAll = !difference(alike, chosen).length;
        const all = {
          label: isAll ? 'None' : `All ${alike.length}`,
          onPress: () => setChosen((isAll ? difference : union)(chosen, alike)),
        };
        return (
          <Group key={alike[0]?.task.id} header="Like tasks" action={all}>
            {alike.map(rowOf)}
          </Group>
        );
      })}
      <Group header={sets.length ? 'Other tasks' : undefined}>
        {singles.flat().map(rowOf)}
      </Group>
    </FormModal>
  );
}
