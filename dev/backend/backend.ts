import {
  createServices,
  parseSettings,
  startServer,
  type Clock,
  type LogLevel,
} from '@lunas/server';
import { BACKOFFICE_API_KEY, buildEnvironment } from './environment';
import { startGateway, type Gateway } from './gateway';
import { startInbox, type Inbox } from './inbox';
import { createRouteClient, type RouteClient } from './routeClient';
import { signIn, type Session } from './signIn';

interface BackendOptions {
  databaseUrl: string;
  /** Defaults to a free port. */
  port?: number;
  clock?: Clock;
  logLevel?: LogLevel;
}

export interface Backend {
  url: string;
  inbox: Inbox;
  gateway: Gateway;
  backOffice: RouteClient;
  signIn(email: string): Promise<Session>;
  close(): Promise<void>;
}

/** Starts the real server in this process, with a local inbox and gateway. */
export async function startBackend({
  databaseUrl,
  port = 0,
  clock = () => new Date(),
  logLevel = 'error',
}: BackendOptions): Promise<Backend> {
  const inbox = await startInbox(clock);
  const gateway = await startGateway();

  async function closeStandIns(): Promise<void> {
    await Promise.all([inbox.close(), gateway.close()]);
  }

  try {
    const settings = parseSettings({
      ...buildEnvironment({
        databaseUrl,
        smtpUrl: inbox.url,
        gatewayUrl: gateway.url,
      }),
      PORT: String(port),
      LOG_LEVEL: logLevel,
    });
    const server = await startServer(settings, {
      ...createServices(settings),
      clock,
    });
    return {
      url: server.url,
      inbox,
      gateway,
      backOffice: createRouteClient(server.url, BACKOFFICE_API_KEY),
      signIn: (email) => signIn(server.url, inbox, email),
      async close() {
        await server.close();
        await closeStandIns();
      },
    };
  } catch (error) {
    await closeStandIns();
    throw error;
  }
}
