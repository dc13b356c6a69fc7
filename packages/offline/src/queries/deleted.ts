import { LINKS, type AnyRow, type Restorable } from '@ngo/domain';
import { titleOf } from '../outbox/title';
import { recordSource } from '../store/rows';
import type { Reader } from '../store/store';
import { allOf, selectRows, where, type Page } from './select';

/** What can be restored by itself, the latest deletion first. */
export async function listDeleted(sql: Reader, page: Page, table: Restorable) {
  const ownersLive = LINKS[table]
    .filter(({ owned }) => owned)
    .map(({ field, table: owner }) =>
      where(`not exists (select 1 from "${owner}" where id = r.${field} and deleted = 1)`),
    );
  const mergeable = table === 'households' || table === 'members';
  const rows = await selectRows(sql, table, {
    withDeleted: true,
    where: allOf(
      where('r.deleted = 1'),
      mergeable && where('r.merged_into is null'),
      ...ownersLive,
    ),
    orderBy: 'r.updated_at desc',
    page,
  });
  const source = recordSource(sql);
  return Promise.all(
    rows.map(async (row) => ({ ...row, title: await titleOf(source, table, row as AnyRow) })),
  );
}
