import type { ZodType } from 'zod';
import { toast } from '@/components';
import { useAppForm, type Typed } from '@/components/form/useAppForm';
import { useAppNavigation } from '@/navigation';
import { useLeaveGuard } from './useLeaveGuard';
import { useOnlineChange, type ServerApi } from './useOnline';

interface Options<Output> {
  schema: ZodType<Output>;
  defaults: Typed;
  send: (api: ServerApi, body: Output) => Promise<unknown>;
  /** The toast after saving. */
  saved: string;
}

/** A form that saves straight to the server, and then goes back. */
export function useOnlineForm<Output>({ schema, defaults, send, saved }: Options<Output>) {
  const navigation = useAppNavigation();
  const online = useOnlineChange();
  const form = useAppForm({
    schema,
    defaults,
    async onSubmit(body) {
      await online((api) => send(api, body));
      toast(saved);
      release();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const release: () => void = useLeaveGuard(form.formState.isDirty);
  return form;
}
