import { defineConfig } from 'vitest/config';

// Apart from the other Vitest tests, which need no build.
export default defineConfig({ test: { testTimeout: 60_000 } });
