import type { ReactElement } from 'react';

import FormLoader from '@app/components/FormLoader';
import { useDevice } from '@app/data';
import type { ScreenProps } from '@app/routes';

import EntryEditor from '../components/EntryEditor';
import { loadDraft } from '../entryDraft';

export default function ServiceEntryScreen({
  route: { params },
}: ScreenProps<'EditServiceEntry' | 'NewServiceEntry'>): ReactElement {
  const device = useDevice();
  return (
    <FormLoader title="Service entry" load={() => loadDraft(device, params)}>
      {draft => <EntryEditor draft={draft} />}
    </FormLoader>
  );
}
