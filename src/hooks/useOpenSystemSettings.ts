import { showErrorToast } from './toasts';
import { useServices } from './useServices';

/** Returns the function that opens this app's page in the phone's settings. */
export function useOpenSystemSettings(): () => void {
  const { links } = useServices();
  return () => {
    links
      .openSystemSettings()
      .catch(() => showErrorToast('Couldn’t open Settings. Open it from your home screen.'));
  };
}
