import {
  build,
  createServer,
  preview,
  type CommonServerOptions,
  type PreviewServer as VitePreviewServer,
} from 'vite';
import { createViteConfig } from './viteConfig';

interface ProxyTargets {
  apiUrl: string;
  panelApiUrl?: string;
}

export interface PreviewServer {
  /** Ends in a slash. */
  url: string;
  close(): Promise<void>;
}

function createServerOptions({
  apiUrl,
  panelApiUrl,
}: ProxyTargets): CommonServerOptions {
  return {
    host: '127.0.0.1',
    proxy: {
      '/api/': { target: apiUrl, rewrite: (path) => path.slice('/api'.length) },
      ...(panelApiUrl && { '/panel-api/': panelApiUrl }),
    },
  };
}

function toPreviewServer(
  server: Pick<VitePreviewServer, 'resolvedUrls' | 'close'>
): PreviewServer {
  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('Vite reported no local URL');
  }
  return { url, close: () => server.close() };
}

/** Serves the app from source, with hot reloading. */
export async function startDevServer(
  targets: ProxyTargets
): Promise<PreviewServer> {
  const server = await createServer({
    ...createViteConfig('development'),
    server: createServerOptions(targets),
  });
  return toPreviewServer(await server.listen());
}

export async function buildPreview(): Promise<void> {
  await build(createViteConfig('production'));
}

/** Serves the output of `buildPreview` on a free port. */
export async function serveBuiltPreview(
  targets: ProxyTargets
): Promise<PreviewServer> {
  return toPreviewServer(
    await preview({
      ...createViteConfig('production'),
      preview: { ...createServerOptions(targets), port: 0 },
    })
  );
}
