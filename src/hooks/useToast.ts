import type { ToastState } from '../store/toastStore';
import { useStores } from './useStores';

/** Returns the toast's actions. They are stable, and the caller does not render when the toast changes. */
export function useToast(): Pick<ToastState, 'showToast' | 'dismissToast'> {
  const { showToast, dismissToast } = useStores().toast.getState();
  return { showToast, dismissToast };
}
