import { z } from 'zod';

// zod would try to compile each schema with `eval`, which the web app's content policy forbids.
z.config({ jitless: true });
