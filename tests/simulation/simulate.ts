import { setImmediate as devicesRest } from 'node:timers/promises';
import {
  checkBadge,
  checkConvergence,
  checkNothingLingers,
  checkNothingStuck,
  checkSaves,
  checkWrites,
} from './checks';
import { EVENTS } from './events';
import { Network } from './network';
import { Phone } from './phone';
import { Random } from './random';
import { UserRecord } from './record';
import { Repairer } from './userRepairs';

const STEPS = 100;
const MOST_ROUNDS = 8;

async function syncAll({ phones, network }, rounds) {
  for (let round = 0; round < rounds; round++) {
    for (const phone of phones) {
      await phone.connect();
      await network.drain();
    }
  }
}

/**
 * A sync can itself write, as when it resends a change whose parent has just arrived. So all is
 * quiet only after a round in which the server took no write.
 */
async function syncUntilQuiet(world) {
  const writes = async () => (await world.office.rows('history')).length;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const before = await writes();
    await syncAll(world, 1);
    if ((await writes()) === before) return;
  }
  world.record.broke(6, 'the phones never stop writing');
}

async function storm(world, log) {
  const { random, phones } = world;
  for (let step = 0; step < STEPS; step++) {
    const [phone, { name, happen }] = [random.pick(phones), random.weighted(EVENTS)];
    const detail = await happen(world, phone);
    await devicesRest();
    if (detail) log.push(`${phone.user.name}: ${name}${detail === true ? '' : ` ${detail}`}`);
    if (phone.app.dead) {
      log.push(`${phone.user.name}: relaunch`);
      await phone.launch();
    }
    checkBadge(world, phone);
  }
}

/** The faults end, everyone syncs, and users deal with what was rejected. */
async function calm(world, log) {
  const { phones, office, network } = world;
  for (const phone of phones) Object.assign(phone, { online: true, statementsLeft: Infinity });
  await network.drain();
  for (const { user } of phones) await office.asAdmin('POST', `/users/${user.id}/reactivate`);
  // Those who were signed out take one round to sign in, and one more if the app had not noticed.
  await syncAll(world, 2);
  await syncUntilQuiet(world);

  for (let round = 0; phones.some((phone) => phone.outbox().length > 0); round++) {
    for (const phone of phones) checkNothingStuck(world, phone);
    if (round > STEPS) world.record.broke(6, 'discarding does not empty the Outbox');
    if (world.record.broken.length > 0) return;
    for (const phone of phones) {
      for (let left = phone.outbox().length; left > 0; left--) {
        const detail = await new Repairer(world, phone).repair(round > 0);
        if (detail) log.push(`${phone.user.name}: finally ${detail}`);
      }
    }
    await syncUntilQuiet(world);
  }
  for (const phone of phones) checkNothingStuck(world, phone);
  await checkConvergence(world);
  await checkNothingLingers(world);
}

/** One run. Gives what happened, how many saves were traced, and the promises that it broke. */
export async function simulate(office, seed) {
  const record = new UserRecord();
  const world = { office, record, random: new Random(seed), backups: [office.start] };
  world.network = new Network(world);
  world.phones = office.users.map((user) => new Phone(world, user));
  const log = [];
  await office.reset(world.random);
  try {
    for (const phone of world.phones) await phone.launch();
    await syncAll(world, 2);
    await storm(world, log);
    await calm(world, log);
    const history = await office.rows('history');
    checkWrites(world, history);
    checkSaves(world, history);
  } catch (error) {
    record.broken.push(error.stack);
  }
  for (const phone of world.phones) phone.db?.close();
  return { log, saves: record.saves.size, broken: record.broken };
}
