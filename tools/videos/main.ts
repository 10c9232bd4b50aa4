import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { renderFirstAid } from './first-aid';
import { videos } from './modules';
import { renderFilms } from './render/film';
import { renderStills } from './render/stills';

// Read when the first text is drawn. Without the second, macOS would use its own fonts.
process.env.FONTCONFIG_FILE = join(import.meta.dirname, 'render/fonts.conf');
process.env.PANGOCAIRO_BACKEND = 'fontconfig';

const { positionals: asked, values } = parseArgs({
  allowPositionals: true,
  options: { stills: { type: 'boolean' } },
});

const slugs = videos.map(({ slug }) => slug);
const unknown = asked.find((slug) => !slugs.includes(slug));
if (unknown) {
  console.error(`There is no video "${unknown}". Choose from: ${slugs.join(', ')}.`);
  process.exit(1);
}

async function folderAt(path: string) {
  const folder = join(import.meta.dirname, '../..', path);
  await mkdir(folder, { recursive: true });
  return folder;
}

for (const video of videos.filter(({ slug }) => asked.length === 0 || asked.includes(slug))) {
  const folder = await folderAt(`server/content/media/${video.slug}`);
  await renderStills(video, folder);
  if (!values.stills) await renderFilms(video, folder);
  console.log(`Rendered ${video.slug}`);
}

await renderFirstAid(await folderAt('assets/first-aid'));
