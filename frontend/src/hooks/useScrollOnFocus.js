import { createContext, useContext, useImperativeHandle, useRef } from 'react';

/** Holds `scrollToView(view)` of the enclosing FormLayout. */
export const FormScrollContext = createContext(null);

/**
 * Gives `ref` a `focus` method, for an input that takes no text. A form calls it on its first invalid field.
 * Returns the ref of the View that `focus` scrolls to.
 */
export function useScrollOnFocus(ref) {
  const scrollToView = useContext(FormScrollContext);
  const viewRef = useRef(null);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(viewRef.current) }));
  return viewRef;
}
