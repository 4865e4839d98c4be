import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * A react-hook-form form that fills a screen. It asks before discarding changes, submits once per double
 * tap, and closes the screen when `onSubmit` resolves to true.
 *
 * @param {(fields: object) => Promise<boolean>} options.onSubmit Receives the output of `schema`.
 * @returns The result of useForm, with `submitForm` and `closeScreen`.
 */
export function useScreenForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const closeScreen = useDiscardConfirmation(form.formState.isDirty);
  // Stays true after a success, because the screen still takes taps during its closing animation.
  const isLockedRef = useRef(false);

  async function submitFields(fields) {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    let isSaved = false;
    try {
      isSaved = await onSubmit(fields);
    } finally {
      isLockedRef.current = isSaved;
    }
    if (isSaved) {
      closeScreen();
    }
  }

  return { ...form, closeScreen, submitForm: () => form.handleSubmit(submitFields)() };
}
