export { addDefaultUser } from './db/connection';
export { createEncoder } from './http/encoder';
export { closeHttpServer, listenHttp } from './http/listener';
export { startServer } from './server';
export { createServices, type Clock } from './services';
export { parseSettings, type LogLevel } from './settings';
