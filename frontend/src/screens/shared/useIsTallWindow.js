import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** In a shorter window a screen's figures scroll with the content, so that the header leaves room for it. */
export function useIsTallWindow() {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
}
