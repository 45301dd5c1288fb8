// Builds a well-formed request from a route's OpenAPI schemas, and the ways to corrupt it.
import fc from 'fast-check';
import { resolveSchema } from './openApi.ts';

const VALUE_BY_TYPE = {
  string: 'text',
  number: 1.5,
  boolean: true,
  array: [{}],
  object: { key: [] },
};

const astralText = fc.string({ unit: fc.constantFrom('🎓', '𝚺', '𠮷', 'a'), maxLength: 8 });
const unstorableText = fc
  .tuple(astralText, fc.constantFrom('\0', '\ud800', '\udfff'), astralText)
  .map(([prefix, character, suffix]) => `x${prefix}${character}x${suffix}`);

export const badCursor = fc.oneof(
  fc.string(),
  fc
    .oneof(
      fc.jsonValue(),
      fc.array(
        fc.oneof(unstorableText, fc.double(), fc.uuid(), fc.constant('0000-00-00T00:00:00Z')),
        { minLength: 2, maxLength: 3 },
      ),
    )
    .map((value) => Buffer.from(JSON.stringify(value)).toString('base64url')),
);

export const badUrlText = fc.constantFrom(
  '%00',
  'x%00%F0%9F%8E%93',
  '%ff%fe',
  '%',
  "'%20or%201=1",
  '9'.repeat(3000),
);

/** Of a union or a nullable schema, the first alternative that is not null. */
function getConcreteSchema(schema) {
  const resolvedSchema = resolveSchema(schema);
  const [alternative] = resolvedSchema.oneOf ?? resolvedSchema.anyOf ?? resolvedSchema.allOf ?? [];
  if (alternative) return { ...getConcreteSchema(alternative), isUnion: true };
  return { ...resolvedSchema, type: [resolvedSchema.type].flat()[0] };
}

function createSampleString(schema, name, getId) {
  if (schema.format === 'uuid') return getId(name);
  if (schema.format === 'date-time') return `2027-07-16T${name === 'endsAt' ? 18 : 17}:00:00Z`;
  if (schema.format === 'date') return '2027-07-16';
  if (name === 'timeZone') return 'America/Chicago';
  return /url$/i.test(name) ? 'https://example.org/page' : 'Sample 🎓';
}

/** A value that satisfies `schema`, with every property or only the required ones. */
export function createSample(schemaOrReference, getId, hasOptionalFields, name = '') {
  const schema = getConcreteSchema(schemaOrReference);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'string') return createSampleString(schema, name, getId);
  if (schema.type === 'boolean') return false;
  if (schema.type === 'array') {
    return Array.from({ length: schema.minItems || 1 }, () =>
      createSample(schema.items, getId, hasOptionalFields, name),
    );
  }
  if (schema.type !== 'object') return Math.max(schema.minimum ?? 1, 1);
  const properties = Object.entries(schema.properties).filter(
    ([key]) => hasOptionalFields || schema.required?.includes(key),
  );
  return Object.fromEntries(
    properties.map(([key, property]) => [
      key,
      createSample(property, getId, hasOptionalFields, key),
    ]),
  );
}

function createBadValues(schema, name, getForeignId) {
  const allowedTypes = [schema.type === 'integer' ? 'number' : schema.type];
  if (schema.isUnion) allowedTypes.push('string', 'number');
  const wrongTypes = Object.entries(VALUE_BY_TYPE).filter(([type]) => !allowedTypes.includes(type));
  const arbitraries = [fc.constantFrom(...wrongTypes.map(([, value]) => value))];
  if (schema.type === 'string') arbitraries.push(unstorableText, fc.constant('🎓'.repeat(50_001)));
  if (schema.type === 'integer')
    arbitraries.push(fc.constantFrom(2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308, 0.5));
  if (schema.type === 'array') arbitraries.push(fc.constant(Array(20_000).fill('x')));
  if (schema.format === 'date-time')
    arbitraries.push(
      fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '2027-02-30T00:00:00Z'),
    );
  if (schema.format === 'date') arbitraries.push(fc.constantFrom('0000-01-01', '2027-02-30'));
  const foreignId = schema.format === 'uuid' && getForeignId(name);
  if (foreignId) arbitraries.push(fc.constant(foreignId));
  return fc.oneof(...arbitraries);
}

/** One arbitrary of `{ path, value }` for each position in `schema`, nested ones included. */
export function listCorruptions(schemaOrReference, getForeignId, path = [], name = '') {
  const schema = getConcreteSchema(schemaOrReference);
  const children =
    schema.type === 'array'
      ? [[0, schema.items, name]]
      : Object.entries(schema.properties ?? {}).map(([key, child]) => [key, child, key]);
  const childCorruptions = children.flatMap(([key, child, childName]) =>
    listCorruptions(child, getForeignId, [...path, key], childName),
  );
  if (path.length === 0) return childCorruptions;
  return [
    fc.record({ path: fc.constant(path), value: createBadValues(schema, name, getForeignId) }),
    ...childCorruptions,
  ];
}
