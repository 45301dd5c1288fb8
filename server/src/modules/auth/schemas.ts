import { z } from 'zod';
import { createTextSchema } from '../../http/fields.ts';

const base64UrlDigestSchema = z.string().regex(/^[\w-]{43}$/, 'must be 43 base64url characters');

export const authorizeQuerySchema = z.object({
  redirectUri: createTextSchema({ minLength: 1, maxLength: 500 }),
  codeChallenge: base64UrlDigestSchema,
});

/** Loose, because the provider's other parameters are passed on to the OIDC client. */
export const callbackQuerySchema = z.object({ state: base64UrlDigestSchema }).catchall(z.string());

export const codeExchangeSchema = z.object({
  code: base64UrlDigestSchema,
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, 'must be an RFC 7636 code verifier'),
});

export const credentialsSchema = z.object({ accessToken: z.string() }).meta({ id: 'Credentials' });
