import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

const TYPING_PAUSE_MS = 1200;

/**
 * Checks a field when typing pauses, so that no error shows for half a phone number. Errors on show
 * are checked again on every change, since correcting one field can put another right.
 */
export function useLiveErrors<Output>({
  subscribe,
  trigger,
  getValues,
  getFieldState,
}: UseFormReturn<FieldValues, unknown, Output>): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const stop = subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        if (!name) return;
        const shown = Object.keys(values).filter((field) => getFieldState(field).invalid);
        if (shown.length > 0) void trigger(shown);
        clearTimeout(timer);
        timer = setTimeout(() => {
          // A refusal may have marked the field meanwhile, and the schema would clear that.
          if (getValues(name) && !getFieldState(name).invalid) void trigger(name);
        }, TYPING_PAUSE_MS);
      },
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [subscribe, trigger, getValues, getFieldState]);
}
