import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import useDiscardGuard from '@app/hooks/useDiscardGuard';
import usePending from '@app/hooks/usePending';

import Banner from './Banner';
import Page, { type PageProps } from './Page';

interface Props extends Omit<PageProps, 'largeTitle' | 'dismiss' | 'notice'> {
  /** While true, closing asks first. Leave after a save with `useLeave`. */
  dirty?: boolean;
  /**
   * Usually `form.handleSubmit(…)`. Save spins until its promise settles, and
   * the message of an error that it throws is shown above the form.
   */
  onSave?: () => unknown;
  saveLabel?: string;
  saveDisabled?: boolean;
  cancelLabel?: string;
  /** For a save whose state is kept elsewhere. */
  saving?: boolean;
  error?: string | null;
}

export default function FormModal({
  dirty = false,
  onSave,
  saveLabel = 'Save',
  saveDisabled,
  cancelLabel = onSave ? 'Cancel' : 'Close',
  saving,
  error,
  actions = [],
  ...page
}: Props): ReactElement {
  const navigation = useNavigation();
  const save = usePending(onSave);
  useDiscardGuard(dirty);
  const busy = saving || save.pending;
  const problem = error || save.error;
  const saveAction = {
    label: saveLabel,
    onPress: save.run,
    busy,
    disabled: saveDisabled || page.loading,
  };
  return (
    <Page
      {...page}
      largeTitle={false}
      dismiss={{
        label: cancelLabel,
        disabled: busy,
        onPress: () => navigation.goBack(),
      }}
      actions={onSave ? [...actions, saveAction] : actions}
      notice={
        problem ? (
          <Banner tone="danger" message={problem} style={styles.error} />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  error: { marginTop: 8, marginBottom: 4 },
});
