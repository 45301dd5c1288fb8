import sharp from 'sharp';
import type { Context } from '../../src/context.ts';
import type { MediaPurpose } from '../../src/db/schema/media.ts';
import { storeUpload } from '../../src/modules/media/service.ts';

/** Rasterizes `svg`, stores it as an upload and returns the media id. */
export async function storeArtwork(context: Context, purpose: MediaPurpose, svg: string) {
  const image = await sharp(Buffer.from(svg)).png().toBuffer();
  return (await storeUpload(context, image, { purpose })).id;
}

/** A columned hall on a gradient from midnight navy to `accentColor`. */
export function createBannerSvg(accentColor: string): string {
  const columns = [0, 1, 2, 3, 4].map(
    (index) => `<rect x="${912 + index * 84}" y="300" width="38" height="210" rx="12"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1400" height="680">
    <linearGradient id="sky" x2="1" y2="1">
      <stop stop-color="#0A1440"/><stop offset="1" stop-color="${accentColor}"/>
    </linearGradient>
    <rect width="1400" height="680" fill="url(#sky)"/>
    <g fill="#1FEBCB">
      <circle cx="1099" cy="270" r="300" opacity="0.16"/>
      <path d="M1099 128 L1336 262 H862 Z" opacity="0.6"/>
      <rect x="876" y="270" width="446" height="20" rx="8" opacity="0.6"/>
      <g opacity="0.42">${columns.join('')}<rect x="862" y="524" width="474" height="24" rx="10"/></g>
    </g>
    <circle cx="1099" cy="210" r="20" fill="#F6C74B"/>
  </svg>`;
}
