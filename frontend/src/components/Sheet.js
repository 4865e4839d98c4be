import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import Overlay from './Overlay';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet that stays above the keyboard. `children` are mounted only while it is visible.
 * @param {boolean} props.isVisible
 * @param {Function} props.onClose Called by the close button, the backdrop, a downward swipe and Android back.
 * @param {Function} [props.onClosed] Called once the sheet is gone. iOS cannot present another sheet, a system
 *   picker or the share sheet before that.
 * @param {string} [props.title]
 * @param {string} [props.subtitle]
 * @param {ReactNode} [props.footer] Fixed under the scrolling content; usually a Button.
 * @param {boolean} [props.isPadded] Pass false when the children are rows with their own padding.
 * @param {boolean} [props.isFullHeight] Fills the window, and leaves padding and scrolling to `children`.
 */
export default function Sheet({
  isVisible,
  onClose,
  isFullHeight = false,
  isPadded = true,
  children,
  ...panelProps
}) {
  return (
    <Overlay isVisible={isVisible} onClose={onClose}>
      <SheetPanel {...panelProps} onClose={onClose} isFullHeight={isFullHeight}>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, isPadded && styles.padded]}
          >
            {children}
          </ScrollView>
        )}
      </SheetPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
