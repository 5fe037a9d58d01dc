import type { ReactElement } from 'react';

import EmptyState from '@app/components/EmptyState';
import FormModal from '@app/components/FormModal';
import { useRecord } from '@app/data';
import type { ScreenProps } from '@app/utils/screens';

import TaskForm from '../components/TaskForm';

export default function EditTaskScreen({
  route: { params },
}: ScreenProps<'EditTask'>): ReactElement {
  const asset = useRecord('asset', params.assetId);
  const task = useRecord('lifecycleTask', params.taskId);
  const loading = asset.isPending || task.isPending;
  if (!loading && asset.data && (task.data || !params.taskId))
    return <TaskForm asset={asset.data} task={task.data ?? null} />;
  return (
    <FormModal title="Task" loading={loading}>
      <EmptyState title="This task was deleted" />
    </FormModal>
  );
}
