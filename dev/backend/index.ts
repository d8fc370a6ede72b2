export { startBackend, type Backend, type BackendOptions } from './backend';
export {
  createTemporaryDatabase,
  ensureDatabase,
  queryDatabase,
  resolveDatabaseUrl,
  type TemporaryDatabase,
} from './database';
export type { Gateway, GatewayMode } from './gateway';
export type { Inbox, InboxMessage } from './inbox';
export { RouteError, createRouteClient, type RouteClient } from './routeClient';
export type { Session } from './signIn';
export { startCluster, type Cluster, type ClusterServer } from './cluster';
export { BACKOFFICE_API_KEY, buildEnvironment } from './environment';
export {
  buildServer,
  startServerProcess,
  type ServerProcess,
} from './serverProcess';
