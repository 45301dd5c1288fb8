import { eq, getTableName, type InferSelectModel, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import type { Request } from 'express';
import { type Context, defineInstanceState } from '../context.ts';
import { createRowLoader, type EventScopedTable, matchAnyId } from '../db/queries.ts';
import { type Event, events, type Registration } from '../db/schema/events.ts';
import { type Account, authenticateAccessToken } from '../modules/auth/accounts.ts';
import { ApiError } from './errors.ts';
import { idSchema } from './fields.ts';

/** Decides who may call a route. What `authorize` returns is passed to the route's handler. */
export interface AccessRule<Actor> {
  /** Published in openapi.json as `x-access`. */
  level: 'public' | 'user' | 'member' | 'staff';
  authorize(context: Context, request: Request): Promise<Actor>;
}

/** An account within one event. `registration` is null only for staff who have not joined it. */
export interface EventActor extends Account {
  event: Event;
  registration: Registration | null;
}

type ResourceTable = EventScopedTable | typeof events;
type ResourceActor<Table extends ResourceTable> = EventActor & {
  resource: InferSelectModel<Table>;
};

function authenticateRequest(context: Context, request: Request): Promise<Account> {
  return authenticateAccessToken(context, request.headers.authorization?.replace(/^Bearer /i, ''));
}

function createResourceLoader({ database }: Context, table: ResourceTable) {
  const selection = database.select({ resource: table, event: events });
  const source =
    'eventId' in table
      ? selection.from(table).innerJoin(events, eq(events.id, table.eventId))
      : selection.from(events);
  const query = source
    .where(matchAnyId(table.id, sql.placeholder('ids')))
    .prepare(`load_${getTableName(table)}_with_event`);
  return createRowLoader(query, ({ resource }) => (resource as { id: string }).id);
}

const getResourceLoaders = defineInstanceState((context) =>
  memoize((table: ResourceTable) => createResourceLoader(context, table)),
);

/** Loads row `id` of `table`, and throws unless the account is staff or a member of its event. */
export async function authorizeResource<Table extends ResourceTable>(
  context: Context,
  account: Account,
  table: Table,
  id: unknown,
): Promise<ResourceActor<Table>> {
  const parsedId = idSchema.safeParse(id).data;
  const [row] = parsedId ? await getResourceLoaders(context)(table)(parsedId) : [];
  if (!row) throw new ApiError('not_found', `No ${getTableName(table)} row has the requested id`);
  const { event } = row;
  const registration = account.registrations.find(({ eventId }) => eventId === event.id) ?? null;
  if (!registration && !isStaff(account)) {
    throw new ApiError('membership_required', `The user is not a member of event ${event.id}`);
  }
  return { ...account, event, registration, resource: row.resource as InferSelectModel<Table> };
}

export function isStaff({ user }: Pick<Account, 'user'>): boolean {
  return user.role === 'staff';
}

export function assertStaff(account: Account): void {
  if (!isStaff(account)) throw new ApiError('staff_required', 'The staff role is required');
}

export function canViewInPersonContent(actor: EventActor): boolean {
  return isStaff(actor) || actor.registration?.attendanceMode === 'in_person';
}

/** For actions that staff too can take only as a registered attendee. */
export function requireRegistration({ registration, event }: EventActor): Registration {
  if (registration) return registration;
  throw new ApiError('registration_required', `The user has no registration in event ${event.id}`);
}

export const publicAccess: AccessRule<object> = { level: 'public', authorize: async () => ({}) };

export const userAccess: AccessRule<Account> = { level: 'user', authorize: authenticateRequest };

export const staffAccess: AccessRule<Account> = {
  level: 'staff',
  async authorize(context, request) {
    const account = await authenticateRequest(context, request);
    assertStaff(account);
    return account;
  },
};

function createResourceAccess<Table extends ResourceTable>(
  level: 'member' | 'staff',
  table: Table,
  parameterName: string,
): AccessRule<ResourceActor<Table>> {
  const accountAccess = level === 'staff' ? staffAccess : userAccess;
  return {
    level,
    async authorize(context, request) {
      const account = await accountAccess.authorize(context, request);
      return authorizeResource(context, account, table, request.params[parameterName]);
    },
  };
}

/** Admits staff, and members of the event that owns the row named by the path parameter. */
export function allowMembersOf<Table extends ResourceTable>(table: Table, parameterName: string) {
  return createResourceAccess('member', table, parameterName);
}

/** Admits staff, and loads the row named by the path parameter with its event. */
export function allowStaffOn<Table extends ResourceTable>(table: Table, parameterName: string) {
  return createResourceAccess('staff', table, parameterName);
}

export const eventMemberAccess = allowMembersOf(events, 'eventId');
export const eventStaffAccess = allowStaffOn(events, 'eventId');
