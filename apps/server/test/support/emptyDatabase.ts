import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Set by `npm run test:postgres`. */
const CLUSTER = process.env.TEST_POSTGRES_URL;

export interface TestDatabase {
  /** For `createServer`'s `database`. */
  location: string;
  /** A copy as it stands, as a backup would be. Close its server first. */
  copy(): Promise<TestDatabase>;
  drop(): Promise<void>;
}

async function onCluster(statement: string) {
  const client = new pg.Client(CLUSTER);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function postgresDatabase(template = 'template1'): Promise<TestDatabase> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onCluster(`create database ${name} template ${template}`);
  return {
    location: new URL(`/${name}`, CLUSTER).href,
    copy: () => postgresDatabase(name),
    drop: () => onCluster(`drop database if exists ${name} with (force)`),
  };
}

async function sqliteDatabase(template?: string): Promise<TestDatabase> {
  const folder = mkdtempSync(join(tmpdir(), 'ngo-test-'));
  const location = join(folder, 'ngo-management.sqlite');
  if (template) copyFileSync(template, location);
  return {
    location,
    copy: () => sqliteDatabase(location),
    drop: async () => rmSync(folder, { recursive: true, force: true }),
  };
}

/** An empty database that outlives its server, on whichever engine the run has chosen. */
export const emptyDatabase = () => (CLUSTER ? postgresDatabase() : sqliteDatabase());
