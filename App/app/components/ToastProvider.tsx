import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import {
  type ShowToast,
  ToastContext,
  type ToastOptions,
} from '@app/hooks/overlays';

import Toast from './Toast';

const BRIEF_MS = 3000;
const LONG_MS = 7000;

export default function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<ToastOptions & { message: string }>();
  const show = useCallback<ShowToast>(
    (message, options) => setToast({ ...options, message }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action || toast.tone === 'danger' ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const view = toast && <Toast {...toast} onDone={() => setToast(undefined)} />;
  return (
    <ToastContext value={show}>
      {children}
      {/* On iOS a modal screen would cover a toast drawn in the root view. */}
      {view && Platform.OS === 'ios' ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
          {view}
        </FullWindowOverlay>
      ) : (
        view
      )}
    </ToastContext>
  );
}
