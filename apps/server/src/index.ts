export { createDemoServer } from './demo/seed';
export { createServer } from './server';
