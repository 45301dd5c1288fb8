import { get, set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { badCursor, badUrlText, createSample, listCorruptions } from './support/badInput.ts';
import { convention, dumpTables, listConventionIds, signInDemoUser } from './support/demo.ts';
import { createTestEvent, createTestMember, createTestSession } from './support/factories.ts';
import { fillPath, operations, resolveSchema } from './support/openApi.ts';
import { createTestPage } from './support/posts.ts';
import { createApiClient } from './support/testServer.ts';

const SEED = 20270715;
const RUN_COUNT_PER_POSITION = 6;

// Staff with a registration, so that no access rule refuses a request before its input is read.
const staff = await signInDemoUser('staff');
const otherEvent = await createTestEvent();
const outsider = await createTestMember(otherEvent);
const otherSession = await createTestSession(otherEvent);
const otherSpeaker = (
  await staff.api.post(`/events/${otherEvent.id}/speakers`).send({ name: 'Other' })
).body;

const FOREIGN_IDS = {
  addresseeId: outsider.id,
  id: otherSession.id,
  pageIds: (await createTestPage(otherEvent)).id,
  sessionId: otherSession.id,
  speakerIds: otherSpeaker.id,
};
const [sessionId] = await listConventionIds('sessionId');
const OWN_IDS = {
  addresseeId: (await listConventionIds('userId')).at(-1),
  eventId: convention.id,
  pageIds: (await listConventionIds('pageId'))[0],
  speakerIds: (await listConventionIds('speakerId'))[0],
};
const getOwnId = (name) => OWN_IDS[name] ?? sessionId;

function createBodyArbitraries({ jsonSchema }, body) {
  if (!jsonSchema) return [];
  const fullBody = createSample(jsonSchema, getOwnId, true);
  const corruptions = listCorruptions(jsonSchema, (name) => FOREIGN_IDS[name]).map((corruption) =>
    corruption.map(({ path, value }) => ({
      body: set(structuredClone({ ...body, [path[0]]: get(fullBody, path[0]) }), path, value),
    })),
  );
  return [
    fc.constantFrom('{"a":', '"text"', '[[]]', 'null').map((text) => ({ body: text })),
    ...corruptions,
  ];
}

/** Each arbitrary yields a change that makes a well-formed request bad in one position. */
function listRequestArbitraries(operation, { pathValues, body }) {
  const { access, pathParameterNames, queryParameters, multipartSchema } = operation;
  const isEventRoute = access === 'member' || access === 'staff';
  return [
    fc.stringMatching(/^[\w.-]{1,60}$/).map((accessToken) => ({ accessToken })),
    ...(isEventRoute ? [fc.constant({ accessToken: outsider.accessToken })] : []),
    ...pathParameterNames.map((name) =>
      fc
        .oneof(badUrlText, fc.uuid())
        .map((value) => ({ pathValues: { ...pathValues, [name]: value } })),
    ),
    ...queryParameters.map(({ name }) =>
      fc
        .oneof(
          badUrlText,
          name === 'cursor' ? badCursor.map(encodeURIComponent) : fc.constant(`1&${name}=2`),
        )
        .map((value) => ({ query: `?${name}=${value}` })),
    ),
    ...(multipartSchema
      ? [fc.uint8Array({ maxLength: 300 }).map((bytes) => ({ file: Buffer.from(bytes) }))]
      : []),
    ...createBodyArbitraries(operation, body),
  ];
}

function sendRequest(
  { method, path, multipartSchema },
  { accessToken, pathValues, query = '', body, file },
) {
  const request = createApiClient(accessToken)[method](fillPath(path, pathValues) + query);
  if (!file) return body === undefined ? request : request.type('json').send(body);
  if (resolveSchema(multipartSchema).properties.purpose) request.field('purpose', 'document');
  return request.attach('file', file, 'file\u{1F393}.csv');
}

async function dumpApplicationData() {
  const { rate_limits: _rateLimits, ...tables } = await dumpTables();
  return tables;
}

it.each(operations)(
  '$name answers bad input without a 500 and changes no data',
  async (operation) => {
    const pathValues = {};
    for (const name of operation.pathParameterNames)
      [pathValues[name]] = await listConventionIds(name);
    const body = operation.jsonSchema && createSample(operation.jsonSchema, getOwnId, false);
    const validRequest = { accessToken: staff.accessToken, pathValues, body };
    const dataBefore = await dumpApplicationData();
    const acceptedWrites = [];

    for (const arbitrary of listRequestArbitraries(operation, validRequest)) {
      const property = fc.asyncProperty(arbitrary, async (corruption) => {
        const { status } = await sendRequest(operation, { ...validRequest, ...corruption });
        if (status < 400 && operation.method !== 'get')
          acceptedWrites.push(JSON.stringify(corruption).slice(0, 200));
        expect(status).toBeLessThan(500);
      });
      await fc.assert(property, {
        seed: SEED,
        numRuns: RUN_COUNT_PER_POSITION,
        endOnFailure: true,
      });
    }

    const dataAfter = await dumpApplicationData();
    const changedTables = Object.keys(dataAfter).filter(
      (name) => dataAfter[name] !== dataBefore[name],
    );
    expect(changedTables, `accepted: ${acceptedWrites.join('\n')}`).toEqual([]);
  },
);
