import getPort from 'get-port';
import { ensureDatabase, resolveDatabaseUrl, startBackend } from './backend';
import { startBackOffice } from './backOffice';
import { startDevServer } from './preview';
import { TEST_LOGINS, claimDatabase, seedSampleData } from './sampleData';

const PREFERRED_API_PORT = 3000;

async function startDevelopment(): Promise<void> {
  const databaseUrl = resolveDatabaseUrl();
  await ensureDatabase(databaseUrl);
  await claimDatabase(databaseUrl);

  const port = await getPort({ host: '127.0.0.1', port: PREFERRED_API_PORT });
  const backend = await startBackend({ databaseUrl, port });
  await seedSampleData(backend);
  const backOffice = await startBackOffice(backend);
  const preview = await startDevServer({
    apiUrl: backend.url,
    panelApiUrl: backOffice.url,
  });

  console.log(
    [
      '',
      `Lunas is running at ${preview.url}`,
      '',
      `  Inbox and back office  ${preview.url}panel.html`,
      `  API                    ${backend.url}`,
      `  Test logins            ${TEST_LOGINS.map(({ email }) => email).join(', ')}`,
      '',
      'Sign-in codes arrive in the inbox. Press Ctrl-C to stop.',
    ].join('\n')
  );

  await new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve)
  );
  await Promise.all([preview.close(), backOffice.close()]);
  await backend.close();
}

try {
  await startDevelopment();
  process.exit(0);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
