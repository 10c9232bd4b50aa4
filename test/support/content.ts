import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CONTENT_FOLDER } from '@dilasa/server/paths';
import { onTestFinished } from 'vitest';

/** A copy of the training content that one test may edit, as a programme would. */
export function copyOfContent() {
  const contentRoot = mkdtempSync(join(tmpdir(), 'dilasa-content-'));
  cpSync(CONTENT_FOLDER, contentRoot, { recursive: true });
  onTestFinished(() => rmSync(contentRoot, { recursive: true }));
  return {
    contentRoot,
    remove: (file: string) => rmSync(join(contentRoot, file)),
    edit(file: string, from: string | RegExp, to: string) {
      const path = join(contentRoot, file);
      writeFileSync(path, readFileSync(path, 'utf8').replace(from, to));
    },
  };
}
