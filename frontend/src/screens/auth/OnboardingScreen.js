import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { Screen } from '../../components';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSession } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';
import JoinedBusinessStep from './JoinedBusinessStep';
import NotificationStep from './NotificationStep';

/** The last steps of sign-in. A step that does not apply to this user or phone is skipped. */
export default function OnboardingScreen() {
  const { completeOnboarding } = useSessionActions();
  const { showBoundary } = useErrorBoundary();
  const { permission } = useNotificationPermission();
  const role = useSession((session) => session.role);
  const [hasSeenBusiness, setHasSeenBusiness] = useState(false);
  const [hasAnsweredPrompt, setHasAnsweredPrompt] = useState(false);

  const shouldShowBusiness = role === 'coowner' && !hasSeenBusiness;
  const shouldPrompt = !hasAnsweredPrompt && permission?.canAskAgain && !permission.isGranted;
  const isComplete = permission !== null && !shouldShowBusiness && !shouldPrompt;

  useEffect(() => {
    if (isComplete) {
      completeOnboarding().catch(showBoundary);
    }
  }, [isComplete, completeOnboarding, showBoundary]);

  if (shouldShowBusiness) {
    return <JoinedBusinessStep onContinue={() => setHasSeenBusiness(true)} />;
  }
  return shouldPrompt ? <NotificationStep onContinue={() => setHasAnsweredPrompt(true)} /> : <Screen />;
}
