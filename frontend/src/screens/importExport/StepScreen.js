import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { Screen, ScreenHeader } from '../../components';
import StepIndicator from './StepIndicator';

// Android's back button and the iOS swipe.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * The frame of one import step.
 * @param {{kind: string, title: string, steps: string[], hasRowNumbers: boolean}} props.flow The same in every step.
 * @param {Function} [props.onBack] Returns to the previous step, also on Android back. Without it, back leaves.
 * @param {boolean} [props.isBusy] The user cannot leave.
 * @param {ReactNode} [props.headerContent] Goes under the step indicator.
 */
export default function StepScreen({ flow, step, onBack, isBusy = false, headerContent, children }) {
  const navigation = useNavigation();

  usePreventRemove(isBusy || Boolean(onBack), ({ data: { action } }) => {
    if (isBusy) {
      return;
    }
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <Screen>
      <ScreenHeader title={flow.title} onBack={isBusy ? undefined : (onBack ?? navigation.goBack)}>
        <StepIndicator steps={flow.steps} step={step} />
        {headerContent}
      </ScreenHeader>
      {children}
    </Screen>
  );
}
