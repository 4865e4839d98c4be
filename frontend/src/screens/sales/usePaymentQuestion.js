import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { computeAmountDue, isPaymentOutdated } from '../../domain/salePayment';
import { useBusiness } from '../../hooks/useBusiness';

/** Blocks the save of a sale whose total changed until the user has said what was paid of that total. */
export function usePaymentQuestion() {
  const { currency } = useBusiness();
  const [isVisible, setIsVisible] = useState(false);
  const answeredAmountRef = useRef(null);

  async function confirmSubmission({ original, fields }) {
    const isAnswered = answeredAmountRef.current === computeAmountDue(fields.lines, currency);
    if (!original || isAnswered || !isPaymentOutdated(original, fields, currency)) {
      return true;
    }
    Keyboard.dismiss();
    setIsVisible(true);
    return false;
  }

  function markAnswered(amountDue) {
    answeredAmountRef.current = amountDue;
  }

  return { isVisible, confirmSubmission, markAnswered, closeSheet: () => setIsVisible(false) };
}
