// When a row leaves a user's scope, the journal's copies of their changes to it must go too. Yet a
// restore may lose those changes, and only this device could send them again. So they are encrypted
// with a key that the device forgets, and that the server gives out again only after a restore.
import { TABLES, sealReply, unsealReply } from '@ngo/domain';
import { chacha20poly1305 } from '@noble/ciphers/chacha';
import { bytesToHex, hexToBytes } from '@noble/ciphers/utils';
import { strFromU8, strToU8 } from 'fflate';
import type { Sql } from '../ports';
import { IN_LIST } from '../store/rows';
import { readSettings } from '../store/settings';
import type { Link } from './link';

type Stored = { position: number; record: string; seal: string };

const ROW_IS_GONE = `seal is null and not case "table" ${TABLES.map(
  (table) => `when '${table}' then exists (select 1 from "${table}" where id = row_id)`,
).join(' ')} end`;

/** A key seals each position once, so the position serves as the nonce. */
const cipher = (key: string, position: number) =>
  chacha20poly1305(hexToBytes(key), hexToBytes(position.toString(16).padStart(24, '0')));

const rewrite = (sql: Sql, position: number, record: string, seal: string | null) =>
  sql.run('update journal set record = ?, seal = ? where position = ?', [record, seal, position]);

/** Call it after a complete pull, when a row that is not on the device is out of scope. */
export async function sealLostRecords({ store, api, signal }: Link) {
  const [any] = await store.read((sql) =>
    sql.all(`select 1 from journal where ${ROW_IS_GONE} limit 1`),
  );
  if (!any) return;
  const body = { mark: (await store.read(readSettings)).mark };
  const { seal, key } = await api.call('POST', '/sync/seal', { body, reply: sealReply, signal });
  const lock = async (sql: Sql) => {
    const rows = await sql.all<Stored>(`select position, record from journal where ${ROW_IS_GONE}`);
    for (const { position, record } of rows) {
      const locked = bytesToHex(cipher(key, position).encrypt(strToU8(record)));
      await rewrite(sql, position, locked, JSON.stringify(seal));
    }
  };
  await store.write(lock, { quiet: true });
}

/** By seal, the keys to the records of commits that the server has lost. */
export async function fetchSealKeys({ store, api, signal }: Link, lostMarks: string[]) {
  const seals = await store.read((sql) =>
    sql.all<Stored>(
      `select distinct seal from journal where seal is not null and mark ${IN_LIST}`,
      [JSON.stringify(lostMarks)],
    ),
  );
  const keys = new Map<string, string>();
  for (const { seal } of seals) {
    const options = { body: JSON.parse(seal) as object, reply: unsealReply, signal };
    keys.set(seal, (await api.call('POST', '/sync/unseal', options)).key);
  }
  return keys;
}

export async function unsealRecords(sql: Sql, keys: Map<string, string>, lostMarks: string[]) {
  for (const [seal, key] of keys) {
    const rows = await sql.all<Stored>(
      `select position, record from journal where seal = ? and mark ${IN_LIST}`,
      [seal, JSON.stringify(lostMarks)],
    );
    for (const { position, record } of rows) {
      let opened: Uint8Array;
      try {
        opened = cipher(key, position).decrypt(hexToBytes(record));
      } catch {
        // The server has another signing key now. The rest of the recovery must still go on.
        continue;
      }
      await rewrite(sql, position, strFromU8(opened), null);
    }
  }
}
