import { ENTITIES, formSchema, type FieldValues, type Row, type Table } from '@ngo/domain';
import type { Editor } from '@ngo/offline';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { toast } from '@/components';
import { useAppForm, type Typed } from '@/components/form/useAppForm';
import { useSession } from '@/context/session';
import { useAppNavigation } from '@/navigation';
import { useDraftKey, useOpening } from './useDraft';
import { useLeaveGuard } from './useLeaveGuard';

interface Options<T extends Table> {
  table: T;
  /** The row to edit. Without it the form creates one. */
  id?: string;
  /** A new row's first values, such as its parent's id, and those of any further fields. */
  defaults?: Typed;
  /** The toast after saving. */
  saved: string;
  /** Takes the place of the plain save, in the same transaction. Gives the row's id. */
  save?: (editor: Editor, values: FieldValues<T>, opened: Row<T> | undefined) => Promise<string>;
  /** The screen that a new record opens on. */
  opens?: 'Donor' | 'Group' | 'Household' | 'Request' | 'Training';
  /** Leaves the form another way. By default it goes back. */
  onSaved?: (id: string) => unknown;
}

function firstValues(table: Table, defaults: Typed = {}, opened?: Typed): Typed {
  const values = Object.entries(ENTITIES[table].fields).map(([name, { schema }]) => [
    name,
    opened ? opened[name] : (defaults[name] ?? schema.safeParse(null).data ?? null),
  ]);
  return { ...defaults, ...Object.fromEntries(values) };
}

const differs = (values: Typed, first: Typed) =>
  Object.keys(values).some((name) => String(values[name] ?? '') !== String(first[name] ?? ''));

/** The form of any record. Pass it to `FormScreen`. */
export function useRecordForm<T extends Table>(options: Options<T>) {
  const { table, id, defaults, save, opens, onSaved } = options;
  const { workspace } = useSession();
  const navigation = useAppNavigation();
  const key = useDraftKey();
  const [dirty, setDirty] = useState(false);
  // While a save runs, and once it has led elsewhere, no draft is kept and no second save starts.
  const closed = useRef(false);

  // A draft that cannot be written is not worth an alarm: the save itself will say why.
  const keepDraft = (draft: object | null) => workspace.keepDraft(key, draft).catch(() => {});
  const release = useLeaveGuard(dirty, () => keepDraft(null));

  async function store(values: FieldValues<T>, then: (id: string) => unknown) {
    if (closed.current) return;
    closed.current = true;
    const saving = workspace.change(async (editor) => {
      await editor.dropDraft(key);
      return save ? save(editor, values, opened) : editor.save(table, values, opened);
    });
    saving.catch(() => (closed.current = false));
    const savedId = await saving;
    toast(options.saved);
    await then(savedId);
  }

  const form = useAppForm<FieldValues<T>>({
    schema: formSchema(table, workspace.today()),
    defaults: firstValues(table, defaults),
    onSubmit: (values): Promise<void> =>
      store(values, (savedId) => {
        release();
        if (onSaved) return onSaved(savedId);
        return opens && !id ? navigation.replace(opens, { id: savedId }) : navigation.goBack();
      }),
  });

  const opening = useOpening({ key, table, id }, ({ opened, values }) => {
    form.reset({ ...firstValues(table, defaults, opened), ...values });
    setDirty(Boolean(values));
  });
  const opened = opening.data?.opened;

  const noteChange = useEffectEvent((values: Typed) => {
    if (closed.current || !opening.data) return;
    const changed = differs(values, firstValues(table, defaults, opened));
    setDirty(changed);
    void keepDraft(changed ? { opened, values } : null);
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => noteChange(values) }),
    [subscribe],
  );

  const saveAndAddAnother = () =>
    form.submitWith((values) =>
      store(values, () => {
        form.reset(firstValues(table, defaults));
        setDirty(false);
        closed.current = false;
      }),
    );

  /** Drops what was typed, so that the screen can be left without a question. */
  function discard() {
    release();
    return keepDraft(null);
  }

  return { ...form, opening, opened, saveAndAddAnother, discard };
}
