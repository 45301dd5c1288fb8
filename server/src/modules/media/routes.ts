import { events } from '../../db/schema/events.ts';
import { assertStaff, authorizeResource, isStaff, userAccess } from '../../http/access.ts';
import { defineRoute, RawResponse } from '../../http/defineRoute.ts';
import { defineRateLimit } from '../../http/rateLimit.ts';
import { MAX_DOCUMENT_BYTES } from './documents.ts';
import { formatMediaUrl, mediaQuerySchema, uploadFieldsSchema, uploadSchema } from './schemas.ts';
import { getReadableMedia, getThumbnailKey, storeUpload } from './service.ts';

const attendeeUploadLimit = defineRateLimit({
  name: 'attendee_upload',
  maxCount: 20,
  windowSeconds: 3600,
});
const staffUploadLimit = defineRateLimit({
  name: 'staff_upload',
  maxCount: 500,
  windowSeconds: 3600,
});

/** Counts the upload as part of authorization, so that a refused one is never buffered. */
const uploadAccess: typeof userAccess = {
  level: userAccess.level,
  async authorize(context, request) {
    const account = await userAccess.authorize(context, request);
    const limit = isStaff(account) ? staffUploadLimit : attendeeUploadLimit;
    await limit.countRequest(context, account.user.id);
    return account;
  },
};

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadMedia',
    summary: 'Upload a file; every purpose but `profile_photo` needs the staff role',
    access: uploadAccess,
    maxFileBytes: MAX_DOCUMENT_BYTES,
    body: uploadFieldsSchema,
    status: 201,
    response: uploadSchema,
    async handler(context, { body, file, ...account }) {
      if (body.purpose !== 'profile_photo') assertStaff(account);
      if (body.eventId) await authorizeResource(context, account, events, body.eventId);
      const upload = await storeUpload(context, file.buffer, {
        ...body,
        uploaderId: account.user.id,
      });
      return { ...upload, url: formatMediaUrl(upload.id) };
    },
  }),

  defineRoute({
    method: 'get',
    path: '/media/{mediaId}',
    operationId: 'downloadMedia',
    summary: 'Download a file that the caller uploaded or whose record the caller may read',
    access: userAccess,
    query: mediaQuerySchema,
    contentType: 'application/octet-stream',
    async handler(context, { params, query, ...account }) {
      const upload = await getReadableMedia(context, account, params.mediaId);
      const key = query.variant === 'thumbnail' ? getThumbnailKey(upload.id) : upload.id;
      return new RawResponse((response) =>
        response.sendFile(context.mediaStore.getFilePath(key), {
          // MEDIA_DIRECTORY may be under a dot directory.
          dotfiles: 'allow',
          headers: {
            'Content-Type': upload.mimeType,
            'Cache-Control': 'private, max-age=31536000, immutable',
            Vary: 'Authorization',
          },
        }),
      );
    },
  }),
];
