import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { scrubError } from './logger';
import { startServer } from './server';
import { createServices } from './services';
import { parseSettings } from './settings';

async function runUntilSignal(): Promise<void> {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  const settings = parseSettings(process.env);
  const services = createServices(settings);
  const server = await startServer(settings, services);
  const signals = [once(process, 'SIGTERM'), once(process, 'SIGINT')];
  services.logger.info({ url: server.url }, 'Listening');

  await Promise.race(signals);
  services.logger.info('Draining');
  await server.close();
}

try {
  await runUntilSignal();
} catch (error) {
  console.error(scrubError(error).message);
  process.exit(1);
}
