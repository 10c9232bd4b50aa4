import { writeFileSync } from 'node:fs';
import { generateOpenApiYaml } from './document';

writeFileSync('docs/openapi.yaml', generateOpenApiYaml());
