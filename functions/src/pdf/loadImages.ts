import { warn } from 'firebase-functions/logger';
import sharp from 'sharp';
import { MAX_PHOTO_COUNT, sortPhotos, type Boat } from '../../../src/domain/boat';
import { isMediaUrl, MAX_MEDIA_SIZE_BYTES } from '../../../src/domain/media';
import type { Workgroup } from '../../../src/domain/workgroup';
import { splitIntoChunks } from '../shared/splitIntoChunks';
import { downloadFile } from './downloadFile';

const DOWNLOAD_LIMITS = { maxSizeBytes: MAX_MEDIA_SIZE_BYTES, timeoutMs: 10_000 };
const MAX_INPUT_PIXEL_COUNT = 64_000_000;
const PHOTO_SIZE_PX = 1_200;
const LOGO_SIZE_PX = 600;
/** Bounds the memory that undecoded downloads hold. */
const MAX_CONCURRENT_DOWNLOAD_COUNT = 12;

export interface PdfImage {
  dataUrl: string;
  isPortrait: boolean;
}

interface LoadedImages {
  images: PdfImage[];
  omittedCount: number;
}

async function loadImage(url: string, sizePx: number): Promise<PdfImage> {
  const file = await downloadFile(url, DOWNLOAD_LIMITS);
  const { data, info } = await sharp(file, { limitInputPixels: MAX_INPUT_PIXEL_COUNT })
    .timeout({ seconds: 10 })
    .autoOrient()
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true });
  return {
    dataUrl: `data:image/jpeg;base64,${data.toString('base64')}`,
    isPortrait: info.height > info.width,
  };
}

/** Keeps the order of `urls`, and omits each one that is not allowed or fails to load. */
async function loadImages(
  urls: string[],
  sizePx: number,
  isAllowed: (url: string) => boolean,
): Promise<LoadedImages> {
  const images: PdfImage[] = [];
  for (const batch of splitIntoChunks(urls.filter(isAllowed), MAX_CONCURRENT_DOWNLOAD_COUNT)) {
    for (const result of await Promise.allSettled(batch.map(url => loadImage(url, sizePx)))) {
      if (result.status === 'fulfilled') images.push(result.value);
      else warn(`Loading an image failed: ${String(result.reason)}`);
    }
  }
  return { images, omittedCount: urls.length - images.length };
}

export function loadLogo(mediaBaseUrl: string, { id, logoUrl }: Workgroup): Promise<LoadedImages> {
  return loadImages(logoUrl ? [logoUrl] : [], LOGO_SIZE_PX, url =>
    isMediaUrl(url, mediaBaseUrl, id, 'logo'),
  );
}

export function loadPhotos(
  mediaBaseUrl: string,
  boat: Boat,
  maxCount = MAX_PHOTO_COUNT,
): Promise<LoadedImages> {
  const urls = sortPhotos(boat.photos).map(photo => photo.url);
  return loadImages(urls.slice(0, maxCount), PHOTO_SIZE_PX, url =>
    isMediaUrl(url, mediaBaseUrl, boat.workgroupId, `boats/${boat.id}`),
  );
}
