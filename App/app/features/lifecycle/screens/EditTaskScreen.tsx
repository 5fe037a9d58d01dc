import type { ReactElement } from 'react';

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
        return asset && (task || !taskId) ? { asset, task } : null;
      }}
    >
      {loaded => <TaskForm {...loaded} />}
    </FormLoader>
  );
}
