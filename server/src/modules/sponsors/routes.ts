import { sponsors } from '../../db/schema/sponsors.ts';
import { allowStaffOn, eventMemberAccess, eventStaffAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { defineSharedList } from '../../http/sharedBody.ts';
import { sponsorChangesSchema, sponsorInputSchema, sponsorSchema } from './schemas.ts';
import { createSponsor, deleteSponsor, listSponsors, updateSponsor } from './service.ts';

const sponsorStaffAccess = allowStaffOn(sponsors, 'sponsorId');

const sponsorListSchema = createListSchema(sponsorSchema);
const sendSponsorList = defineSharedList(sponsorListSchema, listSponsors);

export const sponsorRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/sponsors',
    operationId: 'listSponsors',
    summary: 'Every sponsor, by tier and name',
    access: eventMemberAccess,
    response: sponsorListSchema,
    handler: (context, { event }) => sendSponsorList(context, event.id),
  }),

  defineRoute({
    method: 'post',
    path: '/events/{eventId}/sponsors',
    operationId: 'createSponsor',
    summary: 'Add a sponsor',
    access: eventStaffAccess,
    body: sponsorInputSchema,
    status: 201,
    response: sponsorSchema,
    handler: (context, { body, ...actor }) => createSponsor(context, actor, body),
  }),

  defineRoute({
    method: 'patch',
    path: '/sponsors/{sponsorId}',
    operationId: 'updateSponsor',
    summary: 'Edit a sponsor',
    access: sponsorStaffAccess,
    body: sponsorChangesSchema,
    response: sponsorSchema,
    handler: (context, { resource, body, ...actor }) =>
      updateSponsor(context, actor, resource, body),
  }),

  defineRoute({
    method: 'delete',
    path: '/sponsors/{sponsorId}',
    operationId: 'deleteSponsor',
    summary: 'Delete a sponsor',
    access: sponsorStaffAccess,
    handler: (context, { resource }) => deleteSponsor(context, resource),
  }),
];
