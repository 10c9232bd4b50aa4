import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { generateOpenApiYaml } from './document';

test('docs/openapi.yaml matches the schemas (regenerate it with `npm run openapi`)', () => {
  expect(readFileSync('docs/openapi.yaml', 'utf8')).toBe(generateOpenApiYaml());
});
