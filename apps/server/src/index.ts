export type { Context } from './context';
export { createServer, type Server, type ServerOptions } from './server';
export { createDemoServer } from './demo/seed';
