import type { ReactElement } from 'react';

import { addDays } from '@home-equipment/data/dates';

import FormLoader from '@app/components/FormLoader';
import { useDevice, useToday } from '@app/data';
import type { ScreenProps } from '@app/routes';

import DoneTogetherForm from '../components/DoneTogetherForm';
import { listDueTasks, SOON_DAYS } from '../dueLists';

/** More than a day's round. */
const MOST_TASKS = 200;

export default function MarkDoneScreen({
  route,
}: ScreenProps<'MarkDone'>): ReactElement {
  const device = useDevice();
  const until = addDays(useToday(), SOON_DAYS);
  const query = {
    propertyId: route.params?.propertyId,
    until,
    limit: MOST_TASKS,
  };
  return (
    <FormLoader
      title="Mark done"
      load={async () => ({
        items: await listDueTasks(device, {
          ...query,
          states: ['tracked', 'noRecord'],
        }),
      })}
    >
      {loaded => <DoneTogetherForm {...loaded} />}
    </FormLoader>
  );
}
