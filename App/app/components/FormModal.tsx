import { type ReactElement, useCallback, useRef } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import useDiscardGuard from '@app/hooks/useDiscardGuard';
import usePending from '@app/hooks/usePending';

import Banner from './Banner';
import Page, { type PageProps } from './Page';
import { RevealContext } from './revealContext';

/** Clears a header that the form scrolls under. */
const SPACE_ABOVE_REVEALED = 160;

interface Props extends Omit<
  PageProps,
  'largeTitle' | 'dismiss' | 'notice' | 'scrollRef'
> {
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
  children,
  ...page
}: Props): ReactElement {
  const navigation = useNavigation();
  const save = usePending(onSave);
  useDiscardGuard(dirty);
  const scroller = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  const reveal = useCallback((view: View) => {
    Keyboard.dismiss();
    top.current?.measureInWindow((_topX, topY) =>
      view.measureInWindow((_x, y) =>
        scroller.current?.scrollTo({ y: y - topY - SPACE_ABOVE_REVEALED }),
      ),
    );
  }, []);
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
      scrollRef={scroller}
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
    >
      <View ref={top} collapsable={false} />
      {/* A screen opened during a save would be the one that leaving closes. */}
      <View style={[styles.fields, busy && styles.inert]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: 8, marginBottom: 4 },
  fields: { flexGrow: 1, flexShrink: 1 },
  inert: { pointerEvents: 'none' },
});
