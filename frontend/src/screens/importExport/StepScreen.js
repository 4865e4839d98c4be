import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { Screen, ScreenHeader } from '../../components';
import StepIndicator from './StepIndicator';

/**
 * The frame of one import step.
 * @param {{title: string, steps: string[]}} props.flow
 * @param {Function} [props.onBack] Returns to the previous step, also on Android back. Without it, back leaves.
 * @param {boolean} [props.isBusy] The user cannot leave.
 * @param {ReactNode} [props.headerContent] Goes under the step indicator.
 */
export default function StepScreen({ flow, step, onBack, isBusy = false, headerContent, children }) {
  const navigation = useNavigation();
  usePreventRemove(isBusy || Boolean(onBack), () => onBack?.());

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
