import { createContext } from './context';
import { verifyDataKey } from './crypto/dataKey';
import { migrateDatabase } from './db/migrate';
import { createApp } from './http/app';
import { closeHttpServer, listenHttp } from './http/listener';
import { startWorker, type Worker } from './jobs/worker';
import type { Services } from './services';
import type { Settings } from './settings';

interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in progress, then ends the pool. */
  close(): Promise<void>;
}

/** Migrates the database, then starts the job worker and the HTTP listener. */
export async function startServer(
  settings: Settings,
  services: Services
): Promise<RunningServer> {
  const context = createContext(settings, services);
  let worker: Worker | undefined;

  async function releaseResources(): Promise<void> {
    await worker?.stop();
    await services.pool.end();
  }

  try {
    await migrateDatabase(services);
    await verifyDataKey(context);
    worker = await startWorker(context);
    const app = createApp(context, settings);
    const { server, url } = await listenHttp(app, settings.HOST, settings.PORT);
    return {
      url,
      async close() {
        await closeHttpServer(server);
        await releaseResources();
      },
    };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
