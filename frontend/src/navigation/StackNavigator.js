import { CardStyleInterpolators } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { Stack } from './Stack';

// A card needs a bounded height for its lists to virtualize.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const REDUCED_MOTION_OPTIONS = {
  ...SCREEN_OPTIONS,
  cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
};

/** A stack whose screens draw their own header. With reduced motion, screens fade instead of sliding. */
export default function StackNavigator({ children }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={isMotionReduced ? REDUCED_MOTION_OPTIONS : SCREEN_OPTIONS}>
      {children}
    </Stack.Navigator>
  );
}
