import type { ReactElement } from 'react';

import { blueprintOf } from '@home-equipment/equipment-catalog/blueprint';

import FormLoader from '@app/components/FormLoader';
import { useDevice } from '@app/data';
import type { ScreenProps } from '@app/routes';

import TaskForm from '../components/TaskForm';

export default function EditTaskScreen({
  route,
}: ScreenProps<'EditTask'>): ReactElement {
  const { assetId, taskId } = route.params;
  const device = useDevice();
  return (
    <FormLoader
      title="Task"
      load={async () => {
        const asset = await device.get('asset', assetId);
        const task = taskId ? await device.get('lifecycleTask', taskId) : null;
        if (!asset || (taskId && !task)) return null;
        const where = { assetId };
        const stored = await device.list('part', { where });
        const parts = blueprintOf(asset, stored, { withDismissed: true });
        const entries = await device.list('serviceEntry', { where });
        return { asset, task, parts, entries };
      }}
    >
      {loaded => <TaskForm {...loaded} />}
    </FormLoader>
  );
}
