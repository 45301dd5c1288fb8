import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.ts';
import { routes, socketMessages } from '../src/modules/index.ts';

const document = createOpenApiDocument(routes, socketMessages);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
