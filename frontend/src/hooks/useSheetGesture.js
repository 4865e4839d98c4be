import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ENTRY_OFFSET = 160;
const CLOSE_DISTANCE = 80;
const SLIDE_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Returns the style that slides a sheet in, and the pan gesture that drags it down and calls `onClose`. */
export function useSheetGesture(onClose) {
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_CONFIG));
  }, [offset]);

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      // The offset always resets, because `onClose` may keep the sheet open to ask about unsaved input.
      offset.set(withTiming(0, SLIDE_CONFIG));
      if (translationY > CLOSE_DISTANCE) {
        onClose();
      }
    });

  return { slideStyle, panGesture };
}
