import { expect, test } from 'vitest';
import { pull } from '../../packages/offline/src/sync/pull';
import { startWorld, syncAll } from './support';

/** Counts the rows that the device's database returns from now on. */
function countReads(phone) {
  const { sql } = phone.workspace.store;
  const { all } = sql;
  const reads = { rows: 0 };
  sql.all = async (...args) => {
    const rows = await all(...args);
    reads.rows += rows.length;
    return rows;
  };
  return reads;
}

const addMembers = (phone, household_id, count) =>
  phone.workspace.change(async (editor) => {
    for (let n = 0; n < count; n++) await editor.save('members', { household_id, name: `M${n}` });
  });

test('saving, listing and pulling read no more of the Outbox than they touch', async () => {
  const { admin, worker, home } = await startWorld();
  await addMembers(worker, home, 600);
  await admin.edit('households', home, { address: 'By the well' });
  await admin.sync();
  worker.network = (request, send) =>
    request.url.includes('/push') ? Promise.reject(new Error('reset')) : send(request);
  await worker.sync();

  const reads = countReads(worker);
  await worker.edit('households', home, { phone: '5551234' });
  expect(await worker.queue(20)).toHaveLength(20);
  await pull(worker.workspace.syncer.link);
  expect(await worker.find('households', home)).toMatchObject({
    address: 'By the well',
    phone: '5551234',
  });
  expect(reads.rows).toBeLessThan(200);
});

test('all that a lost community rejected goes again in one step once it is back', async () => {
  const { admin, worker, assign, north, home } = await startWorld();
  await addMembers(worker, home, 5);
  const added = await worker.create('households', { community_id: north, head_name: 'Bina' });
  await addMembers(worker, added, 5);
  await assign();
  await worker.sync();
  const retryAll = () => worker.repair((fix) => fix.retryAll(['out_of_scope']));
  expect(await retryAll()).toBe(0);
  expect(worker.status.rejected).toBe(11);

  await assign(north);
  await worker.sync();
  await retryAll();
  await syncAll(worker, admin);
  expect(await worker.queue()).toEqual([]);
  expect(await admin.rows('members')).toHaveLength(10);
});
