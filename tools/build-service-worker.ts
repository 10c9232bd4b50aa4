// Bundles the service worker into a web export, with the list of files that it precaches.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { extname, join, sep } from 'node:path';
import { buildSync } from 'esbuild';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}\b/;

function listStartupFiles(exportDirectory: string) {
  const html = readFileSync(join(exportDirectory, 'index.html'), 'utf8');
  const referencedUrls = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .map((path) => `/${path.replaceAll(sep, '/')}`)
    .filter((url) => extname(url) !== '' && html.includes(url));
  const hashFile = (url: string) =>
    createHash('md5')
      .update(readFileSync(join(exportDirectory, url)))
      .digest('hex');

  // With a null revision, Workbox copies the file from the HTTP cache instead of downloading it.
  return ['/index.html', ...referencedUrls].map((url) => ({
    url,
    revision: HAS_CONTENT_HASH.test(url) ? null : hashFile(url),
  }));
}

for (const exportDirectory of process.argv.slice(2)) {
  buildSync({
    entryPoints: ['src/service-worker/worker.ts'],
    outfile: join(exportDirectory, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { STARTUP_FILES: JSON.stringify(listStartupFiles(exportDirectory)) },
  });
}
