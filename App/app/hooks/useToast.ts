import { type ShowToast, ToastContext, useOverlay } from './overlays';

export default function useToast(): ShowToast {
  return useOverlay(ToastContext);
}
