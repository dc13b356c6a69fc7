import type { Editor } from '../outbox/editor';
import { CHECKLIST_OWNER, type Checklist } from '../queries/programmes/checklists';
import { selectRows, where } from '../queries/select';

/** Puts a member on a checklist or takes them off. If that is so already, nothing changes. */
export async function setTicked(
  editor: Editor,
  { table, ownerId }: Checklist,
  memberId: string,
  ticked: boolean,
) {
  const owner = CHECKLIST_OWNER[table];
  const rows = await selectRows(editor.sql, table, {
    where: where(`r.${owner} = ? and r.member_id = ?`, ownerId, memberId),
  });
  if (!ticked) for (const row of rows) await editor.remove(table, row);
  else if (rows.length === 0) await editor.save(table, { [owner]: ownerId, member_id: memberId });
}
