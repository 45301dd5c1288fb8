import { z } from 'zod';

export const playbackSchema = z
  .object({
    type: z
      .enum(['iframe', 'video', 'page', 'external'])
      .describe('A hosted player, a video file or stream, an allowlisted page, or another app.'),
    url: z.string(),
  })
  .meta({ id: 'Playback' });

export type Playback = z.infer<typeof playbackSchema>;

const VIDEO_PATH_PATTERN = /\.(m3u8|mp4|m4v|mov|webm)$/i;

function isOnHost({ hostname }: URL, host: string): boolean {
  return hostname === host || hostname.endsWith(`.${host}`);
}

function findYouTubeVideoId(url: URL): string | null | undefined {
  if (url.hostname === 'youtu.be') return url.pathname.split('/')[1];
  if (!isOnHost(url, 'youtube.com') && !isOnHost(url, 'youtube-nocookie.com')) return null;
  return url.searchParams.get('v') ?? /^\/(?:live|embed|shorts)\/([^/]+)/.exec(url.pathname)?.[1];
}

function createYouTubePlayerUrl(url: URL): string | undefined {
  const videoId = findYouTubeVideoId(url);
  if (!videoId || videoId === 'live_stream' || !/^[\w-]{11}$/.test(videoId)) return undefined;
  return `https://www.youtube.com/embed/${videoId}?autoplay=1&playsinline=1&rel=0`;
}

function createVimeoPlayerUrl(url: URL): string | undefined {
  if (!isOnHost(url, 'vimeo.com')) return undefined;
  if (url.hostname === 'player.vimeo.com') return url.href;
  // The segment after the id is the privacy hash of an unlisted video or event.
  const match = /^\/(event\/)?(\d+)(?:\/embed)?(?:\/([\da-f]+))?\/?$/.exec(url.pathname);
  if (!match) return undefined;
  const [, eventPrefix, id, hash] = match;
  if (eventPrefix) return `https://vimeo.com/event/${id}/embed${hash ? `/${hash}` : ''}`;
  return `https://player.vimeo.com/video/${id}?autoplay=1${hash ? `&h=${hash}` : ''}`;
}

/** Decides how the app shows a stream address. The address is never fetched. */
export function resolvePlayback(address: string, embedHosts: string[]): Playback {
  const url = new URL(address);
  const playerUrl = createYouTubePlayerUrl(url) ?? createVimeoPlayerUrl(url);
  if (playerUrl) return { type: 'iframe', url: playerUrl };
  if (VIDEO_PATH_PATTERN.test(url.pathname)) return { type: 'video', url: url.href };
  return { type: embedHosts.includes(url.hostname) ? 'page' : 'external', url: url.href };
}
