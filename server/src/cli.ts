import { startServer } from './server';
import { readSettings, SetupError } from './settings';

async function serve(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  console.log(`Social Plans is running at ${server.services.publicUrl()}/app`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
}

serve().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
