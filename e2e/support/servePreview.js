import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import Metro from 'metro';
import { createPreviewMiddleware } from '../../dev/previewMiddleware.cjs';

const METRO_CONFIG_PATH = fileURLToPath(new URL('../../dev/metro.config.js', import.meta.url));

/** Bundles the browser preview once and serves it on loopback at PREVIEW_URL. */
export default async function servePreview() {
  const config = await Metro.loadConfig({ config: METRO_CONFIG_PATH });
  const { code } = await Metro.runBuild(
    { ...config, reporter: { update() {} } },
    { entry: 'dev/preview.js', platform: 'web', dev: false, minify: false },
  );
  const server = createPreviewMiddleware()
    .get('/dev/preview.bundle', (request, response) => response.type('js').end(code))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
