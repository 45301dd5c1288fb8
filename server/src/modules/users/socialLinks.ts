import type { SocialLink } from '../../db/schema/users.ts';

const PROFILE_URL_PREFIXES: Partial<Record<SocialLink['type'], string>> = {
  linkedin: 'https://www.linkedin.com/in/',
  instagram: 'https://www.instagram.com/',
  x: 'https://x.com/',
  facebook: 'https://www.facebook.com/',
};

const HANDLE_PATTERN = /^@?([\p{L}\p{N}_.-]+)$/u;
const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;

/** Turns a handle, a bare domain or an http URL into an https URL. Other schemes are unchanged. */
export function normalizeSocialLink({ type, url }: SocialLink): SocialLink {
  const prefix = PROFILE_URL_PREFIXES[type];
  const handle = HANDLE_PATTERN.exec(url)?.[1];
  if (prefix && handle) return { type, url: prefix + handle };
  if (!SCHEME_PATTERN.test(url)) return { type, url: `https://${url}` };
  return { type, url: url.replace(/^https?:/i, 'https:') };
}
