import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { createOnce } from '../../http/create-once';
import { tooLarge, unreadable } from '../../http/refusal';
import type { SizeLimit, Upload } from '../../http/upload';
import { sha256 } from '../../infra/secrets';
import type { Services } from '../../services';
import { claimKey, requireRoom, thumbnailName } from './store';

const PHOTO_LIMIT: SizeLimit = { bytes: 15 * 1024 ** 2, message: 'A photo can be at most 15 MB' };
const MAX_PIXELS = 50_000_000;

// Only the decoders of camera formats see what people upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

/** Encoding anew turns the picture upright and leaves all metadata behind, the location included. */
const reencode = (original: Buffer, sidePx: number): Promise<Buffer> =>
  sharp(original, { autoOrient: true })
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();

function refuseAsPicture(): never {
  throw unreadable('it is not a whole JPEG, PNG or WebP picture');
}

export async function savePhoto(services: Services, userId: string, upload: Upload<{ id?: string }>): Promise<string> {
  const { db, files, clock } = services;
  const original = await buffer(upload.chunks(PHOTO_LIMIT));
  const { key, stored } = await claimKey(db, userId, upload.fields.id);
  if (stored) return key;
  if (original.length === 0) refuseAsPicture();
  const { width, height } = await sharp(original, { limitInputPixels: false }).metadata().catch(refuseAsPicture);
  if (width * height > MAX_PIXELS) throw tooLarge('A photo can be at most 50 megapixels');
  const [full, thumbnail] = await Promise.all([reencode(original, 2048), reencode(original, 640)]).catch(
    refuseAsPicture,
  );
  const bytes = full.length + thumbnail.length;
  await requireRoom(services, userId, bytes);
  await Promise.all([files.put(key, full), files.put(thumbnailName(key), thumbnail)]);
  await createOnce(db, 'media', 'userId', {
    id: key,
    userId,
    kind: 'photo',
    fileName: `${key}.jpg`,
    bytes,
    sha256: sha256(full),
    createdAt: clock.now(),
  });
  return key;
}
