export { startBackend, type Backend } from './backend';
export { startCluster, type Cluster, type ClusterServer } from './cluster';
export {
  createTemporaryDatabase,
  ensureDatabase,
  queryDatabase,
  resolveDatabaseUrl,
} from './database';
export { BACKOFFICE_API_KEY, buildEnvironment } from './environment';
export type { GatewayMode } from './gateway';
export type { Inbox, InboxMessage } from './inbox';
export { RouteError, createRouteClient, type RouteClient } from './routeClient';
export { buildServer, startServerProcess } from './serverProcess';
