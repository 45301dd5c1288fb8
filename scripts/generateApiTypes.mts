// Generates the app's API types, and the length limits that its forms use, from the OpenAPI file.
import { readFile, writeFile } from 'node:fs/promises';
import openapiTypeScript, { astToString } from 'openapi-typescript';

interface ObjectSchema {
  properties?: Record<
    string,
    { maxLength?: number; maxItems?: number; items?: { maxLength?: number } }
  >;
}

const HEADER = '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n';

function extractFieldLimits({ properties = {} }: ObjectSchema) {
  const entries = Object.entries(properties).flatMap(([name, { maxLength, maxItems, items }]) => [
    [name, maxLength ?? maxItems],
    [`${name}Item`, items?.maxLength],
  ]);
  return Object.fromEntries(entries.filter(([, limit]) => limit !== undefined));
}

const document = JSON.parse(await readFile('server/openapi.json', 'utf8'));

const types = astToString(await openapiTypeScript(document, { defaultNonNullable: false }));
await writeFile('api/generated/schema.ts', HEADER + types);

const inputSchemas = Object.entries<ObjectSchema>(document.components.schemas).filter(([name]) =>
  name.endsWith('Input'),
);
const limits = Object.fromEntries(
  inputSchemas.map(([name, schema]) => [name, extractFieldLimits(schema)]),
);
await writeFile(
  'api/generated/limits.ts',
  `${HEADER}export const FIELD_LIMITS = ${JSON.stringify(limits, null, 2)} as const;\n`,
);
