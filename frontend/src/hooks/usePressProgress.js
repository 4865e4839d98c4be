import { useSharedValue, withSpring } from 'react-native-reanimated';

// Reanimated skips the spring when the system's reduced-motion setting is on.
const SPRING_CONFIG = { stiffness: 520, damping: 26, mass: 0.7 };

/** Returns a shared value that springs from 0 to 1 during a press, and the Pressable handlers that drive it. */
export function usePressProgress() {
  const progress = useSharedValue(0);
  return {
    progress,
    pressHandlers: {
      onPressIn: () => progress.set(withSpring(1, SPRING_CONFIG)),
      onPressOut: () => progress.set(withSpring(0, SPRING_CONFIG)),
    },
  };
}
