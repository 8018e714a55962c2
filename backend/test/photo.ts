import sharp from 'sharp';
import { fileForm } from './client';

export const plainPicture = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: 'orange' } })
    .png()
    .toBuffer();

/** Gives the stored photo's key. */
export const uploadPhoto = async (user) =>
  (await user.post('/media', fileForm({ kind: 'photo' }, 'photo.png', await plainPicture()))).key;
