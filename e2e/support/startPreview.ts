import { build, preview } from 'vite';
import { HOST } from '../../dev/settings';

const configFile = 'dev/preview/vite.config.mts';

/** Playwright's global setup: serves a production build of the preview on a free port. */
export default async function startPreview(): Promise<() => Promise<void>> {
  if (process.env.PREVIEW_BUILD !== 'skip') {
    await build({ configFile });
  }
  const server = await preview({ configFile, preview: { host: HOST, port: 0 } });
  process.env.PREVIEW_URL = new URL(String(server.resolvedUrls?.local[0])).origin;
  return () => server.close();
}
