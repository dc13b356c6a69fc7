import { isDeepStrictEqual } from 'node:util';
import { pulledRows } from '../../apps/server/test/support/pulledRows';
import { visiblePart } from './scope';

/** Promises 2 and 5, on each reply as it leaves the server. */
export async function checkReply({ office, record }, { phone, reply: { body } }) {
  const results = body?.results ?? [];
  for (const { op_id, status, version } of results) {
    const [first, outcome] = [record.applied.get(op_id), `${status} as version ${version}`];
    if (first && first !== outcome) record.broke(2, `${op_id} was ${first}, then ${outcome}`);
    if (status !== 'rejected') record.applied.set(op_id, outcome);
  }

  const rows = [
    ...(body?.tables ? pulledRows(body) : []),
    ...results.flatMap(({ current }) => (current ? [['a push result', current]] : [])),
  ];
  if (rows.length === 0) return;
  const scope = await office.scopeOf(phone.user.id);
  for (const [table, row] of rows) {
    if (isDeepStrictEqual(visiblePart(scope, table, row), row)) continue;
    record.broke(5, `${phone.user.name} was sent ${row.id} in ${table}`);
  }
}
