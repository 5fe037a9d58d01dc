import { useNavigation, usePreventRemove } from '@react-navigation/native';

import type { Question } from './overlays';
import useConfirm from './useConfirm';
import { isLeaving } from './useLeave';
import useUnloadWarning from './useUnloadWarning';

export const DISCARD_QUESTION: Question = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before the screen closes by Cancel, swipe or the back button. */
export default function useDiscardGuard(dirty: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  useUnloadWarning(dirty);
  usePreventRemove(dirty, async ({ data }) => {
    if (isLeaving() || (await confirm(DISCARD_QUESTION))) {
      navigation.dispatch(data.action);
    }
  });
}
