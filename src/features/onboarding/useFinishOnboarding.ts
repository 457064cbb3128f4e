import { useAnalytics } from '../../hooks/useAnalytics';
import { useUpdateSettings } from '../../hooks/useSettings';

/** Returns the function that ends onboarding. The root navigator then shows Home. */
export function useFinishOnboarding(): () => void {
  const analytics = useAnalytics();
  const updateSettings = useUpdateSettings();
  return () => {
    if (updateSettings({ isOnboardingDone: true })) analytics.track('onboarding_completed');
  };
}
