import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormState } from 'react-hook-form';

/**
 * Returns the ref for the first LineCard with a shortage, and scrolls to that card when stock alone refuses a
 * submission. The form focuses only invalid inputs, and a shortage belongs to no input.
 */
export function useScrollToShortage(control) {
  const { errors, submitCount } = useFormState({ control });
  const cardRef = useRef(null);

  const scrollToShortage = useEffectEvent(() => {
    if (errors.stock && Object.keys(errors).length === 1) {
      cardRef.current?.focus();
    }
  });
  useEffect(() => scrollToShortage(), [submitCount]);

  return cardRef;
}
