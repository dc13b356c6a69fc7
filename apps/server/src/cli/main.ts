import { serve } from './serve';
import { readSettings } from './settings';

try {
  await serve(readSettings(process.env));
} catch (error) {
  console.error(`ngo-management: ${(error as Error).message}`);
  process.exit(1);
}
