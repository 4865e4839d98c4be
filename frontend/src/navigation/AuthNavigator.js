import CodeScreen from '../screens/auth/CodeScreen';
import CreateBusinessScreen from '../screens/auth/CreateBusinessScreen';
import OnboardingScreen from '../screens/auth/OnboardingScreen';
import RemovedMemberScreen from '../screens/auth/RemovedMemberScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import { useExportCleanup } from '../screens/importExport/useExportCleanup';
import { Stack } from './Stack';
import StackNavigator from './StackNavigator';

/** The screens before a business opens, and after access to it ends. `flowName` comes from getFlowName. */
export default function AuthNavigator({ flowName }) {
  useExportCleanup();

  return (
    <StackNavigator>
      {flowName === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </>
      )}
      {flowName === 'needsBusiness' && (
        <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      )}
      {flowName === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {flowName === 'removed' && <Stack.Screen name="RemovedMember" component={RemovedMemberScreen} />}
    </StackNavigator>
  );
}
