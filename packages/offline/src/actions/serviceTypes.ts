import { Refusal, foldText, type FieldValues, type Row } from '@ngo/domain';
import type { Editor } from '../outbox/editor';
import { selectRows } from '../queries/select';

/**
 * Refuses a name that another type has. The server does not: rejecting a type that two
 * administrators added offline would hold up every request made with it.
 */
export async function saveServiceType(
  editor: Editor,
  values: FieldValues<'service_types'>,
  opened?: Row<'service_types'>,
) {
  const namesake = (await selectRows(editor.sql, 'service_types')).find(
    ({ id, name }) => id !== opened?.id && foldText(name) === foldText(values.name),
  );
  if (namesake && values.name !== opened?.name) {
    const message = namesake.active
      ? 'Another service type has this name.'
      : 'A deactivated service type has this name. Make that one active again instead.';
    throw new Refusal('invalid', message, 'name');
  }
  return editor.save('service_types', values, opened);
}
