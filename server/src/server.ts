import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { openDatabase } from './db/open';
import type { Services } from './http/context';
import { scheduleJobs } from './jobs';
import type { Settings } from './settings';

// The same two steps up from server/src and from the bundle in server/dist.
const WEB_ROOT = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  /** Finishes the requests under way, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  clock: () => number = Date.now,
): Promise<RunningServer> {
  const database = await openDatabase(settings);
  const services: Services = { database, settings, clock, publicUrl: () => settings.PUBLIC_URL ?? url };
  const app = await buildApp(services, WEB_ROOT);
  const url = await app.listen({ port: settings.PORT, host: settings.HOST });
  const stopJobs = scheduleJobs(services, app.log);
  return {
    url,
    app,
    services,
    async stop() {
      await Promise.all([app.close(), stopJobs()]);
      await database.close();
    },
  };
}
