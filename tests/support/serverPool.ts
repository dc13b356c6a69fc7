// A process that answers each message with the address of a new in-memory server. Jest's React
// Native environment cannot load the server itself, and a process for each test would be slow.
import { createServer } from '../../apps/server/src';
import { SETUP_CODE } from './api';

process.on('message', async () => {
  const { app } = await createServer({
    database: ':memory:',
    setupCode: SETUP_CODE,
    passwordCost: 'cheap',
  });
  process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
});
process.on('disconnect', () => process.exit());
