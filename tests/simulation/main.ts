import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { Office } from './office';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(1e9)) },
    runs: { type: 'string', default: '100' },
  },
});
const [first, runs] = [Number(values.seed), Number(values.runs)];
if (!Number.isSafeInteger(first) || !Number.isSafeInteger(runs) || runs < 1) {
  console.error('--seed takes a whole number, and --runs a whole number above 0.');
  process.exit(2);
}

const office = await Office.open(':memory:');
let [failed, traced] = [0, 0];
for (let seed = first; seed < first + runs; seed++) {
  const { log, saves, broken } = await simulate(office, seed);
  traced += saves;
  if (runs === 1) console.log(log.join('\n'));
  for (const line of broken) console.log(`Seed ${seed}: ${line}`);
  if (broken.length > 0) failed++;
}
await office.server.close();
console.log(`${runs} runs from seed ${first}, ${traced} saves: ${failed} runs broke a promise.`);
if (failed > 0) console.log('To see the steps of one: npm run simulate -- --seed SEED --runs 1');
process.exitCode = failed > 0 ? 1 : 0;
