import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listCells, packTables, unpackTables } from '../src';

const id = fc.mixedCase(fc.uuid());
const time = fc
  .date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const overTheWire = (tables) =>
  unpackTables(JSON.parse(String(Buffer.from(JSON.stringify(packTables(tables))))));

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));
const eachColumn = (tables, read) => mapValues(tables, (columns) => mapValues(columns, read));

const readBackwards = (cells) =>
  Array.from({ length: cells.length }, (_, n) => cells.at(cells.length - 1 - n)).reverse();

test('any rows come out of a page as they went in', () => {
  const members = fc.array(id, { minLength: 1, maxLength: 40 }).chain((known) =>
    fc.array(
      fc.record({
        id,
        household_id: fc.constantFrom(...known),
        created_by: fc.constantFrom('server', known[0]),
        created_at: time,
        updated_at: fc.option(fc.oneof(time, fc.constant('2026-03-10T08:00:00.000Z'))),
        merged_into: fc.option(id),
        name: fc.string({ unit: 'grapheme' }),
        age_approx: fc.option(fc.nat(3)),
        relation: fc.constantFrom('1', 1, '', null),
      }),
      { minLength: 1, maxLength: 80, size: 'max' },
    ),
  );
  fc.assert(
    fc.property(members, (rows) => {
      const column = (name) => rows.map((row) => row[name]);
      const tables = {
        members: Object.fromEntries(Object.keys(rows[0]).map((name) => [name, column(name)])),
        attendance: { member_id: rows.map((row) => row.merged_into && row.id) },
      };
      const unpacked = overTheWire(tables);
      expect(eachColumn(unpacked, listCells)).toEqual(tables);
      expect(eachColumn(unpacked, readBackwards)).toEqual(tables);
    }),
    { seed: 1 },
  );
});

test('a column of hundreds of repeated values keeps each row’s own', () => {
  const relation = Array.from({ length: 2_000 }, (_, row) => `relation ${row % 400}`);
  expect(packTables({ members: { relation } }).tables.members.relation).toHaveProperty('picks');
  expect(listCells(overTheWire({ members: { relation } }).members.relation)).toEqual(relation);
});
