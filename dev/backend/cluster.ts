import { createTemporaryDatabase } from './database';
import { BACKOFFICE_API_KEY, buildEnvironment } from './environment';
import { startGateway, type Gateway } from './gateway';
import { startInbox, type Inbox } from './inbox';
import { createRouteClient, type RouteClient } from './routeClient';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { signIn, type Session } from './signIn';

export interface ClusterServer extends ServerProcess {
  backOffice: RouteClient;
  signIn(email: string): Promise<Session>;
}

/** Server processes that share a temporary database, an inbox and a gateway. */
export interface Cluster {
  databaseUrl: string;
  inbox: Inbox;
  gateway: Gateway;
  /** Starts the output of `buildServer`, with `settings` overriding the defaults. */
  startServer(settings?: NodeJS.ProcessEnv): Promise<ClusterServer>;
  /** Kills the servers and drops the database. */
  close(): Promise<void>;
}

export async function startCluster(): Promise<Cluster> {
  const database = await createTemporaryDatabase();
  const inbox = await startInbox();
  const gateway = await startGateway();
  const environment = buildEnvironment({
    databaseUrl: database.url,
    smtpUrl: inbox.url,
    gatewayUrl: gateway.url,
  });
  const servers: ServerProcess[] = [];

  return {
    databaseUrl: database.url,
    inbox,
    gateway,
    async startServer(settings) {
      const server = await startServerProcess({ ...environment, ...settings });
      servers.push(server);
      return {
        ...server,
        backOffice: createRouteClient(server.url, BACKOFFICE_API_KEY),
        signIn: (email) => signIn(server.url, inbox, email),
      };
    },
    async close() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([inbox.close(), gateway.close(), database.drop()]);
    },
  };
}
