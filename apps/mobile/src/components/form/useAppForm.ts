import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type FieldError,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { describeError } from '@/describeError';
import { useLiveErrors } from './useLiveErrors';

/** What the fields hold: text as typed, a choice, a flag. */
export type Typed = FieldValues;

interface Options<Output> {
  schema: ZodType<Output>;
  /** Every field's first value. */
  defaults: Typed;
  /** What it throws is shown: beside a field if the error's `field` names one, else by the button. */
  onSubmit: (values: Output) => unknown;
}

export interface AppForm<Output = unknown> extends UseFormReturn<Typed, unknown, Output> {
  submit: () => Promise<void>;
  /** Submits through another handler, for a second button. */
  submitWith: (onSubmit: (values: Output) => unknown) => Promise<void>;
  busy: boolean;
  /** A field shows an error. */
  blocked: boolean;
  /** Why the last submit failed, when no field shows it. */
  failure: string | undefined;
}

/** The base of every form. Records use `useRecordForm`, which builds on it. */
export function useAppForm<Output>({
  schema,
  defaults,
  onSubmit,
}: Options<Output>): AppForm<Output> {
  const resolver: Resolver<Typed, unknown, Output> = zodResolver(schema as ZodType<Output, Typed>);
  const form = useForm({ resolver, defaultValues: defaults, mode: 'onTouched' });
  useLiveErrors(form);
  const running = useRef(false);
  const [failure, setFailure] = useState<string>();

  function show(error: unknown) {
    const { field } = Object(error) as { field?: string };
    const message = describeError(error);
    if (field && field in form.getValues())
      form.setError(field, { message }, { shouldFocus: true });
    else setFailure(message);
  }

  async function submitWith(handler: (values: Output) => unknown) {
    if (running.current) return;
    running.current = true;
    setFailure(undefined);
    await form.handleSubmit(handler)().catch(show);
    running.current = false;
  }

  // Only an error of a field that is on screen has a ref.
  const errors = Object.values(form.formState.errors) as FieldError[];
  return {
    ...form,
    submit: () => submitWith(onSubmit),
    submitWith,
    busy: form.formState.isSubmitting,
    blocked: errors.some((error) => error.ref),
    failure: failure ?? errors.find((error) => !error.ref)?.message,
  };
}
