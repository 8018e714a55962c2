import { createReadStream } from 'node:fs';
import { mediaApi } from '@club/core/contract/media';
import { uploadKeyApi } from '@club/core/contract/upload-key';
import { signedIn, type Access } from '../../http/access';
import { Download } from '../../http/download';
import { forbidden, found } from '../../http/refusal';
import { route, type Module } from '../../http/route';
import { openUpload } from '../../http/upload';
import { maySeePhoto } from '../feed';
import { savePhoto, thumbnailName } from '../media';
import { makeUploadKey, readUploadKey, revokeUploadKey } from './upload-key';
import { uploadWorkout } from './workouts';

const uploader: Access<unknown, void> = { ...signedIn, who: 'signed in, or an upload key', admitsUploadKey: true };

const mediaViewer: Access<{ key: string }, { id: string; kind: string; fileName: string }> = {
  who: 'owner, or for a photo those who see its post',
  async check(db, caller, { key }) {
    const file = found(await db.selectFrom('media').selectAll().where('id', '=', key).executeTakeFirst(), 'file');
    if (file.userId === caller.id || (file.kind === 'photo' && (await maySeePhoto(db, caller.id, key)))) return file;
    throw forbidden('This file belongs to someone else');
  },
};

export const uploadsModule: Module = {
  routes: [
    route(mediaApi.upload, uploader, async ({ caller, request }, services) => {
      const upload = await openUpload(request, mediaApi.upload.form);
      const { fields } = upload;
      if (fields.kind === 'workout') return uploadWorkout(services, caller.id, { ...upload, fields });
      if (caller.tokenKind === 'uploadKey') throw forbidden('An upload key can only upload workouts');
      return { key: await savePhoto(services, caller.id, upload) };
    }),
    route(mediaApi.download, mediaViewer, async ({ grant: { id, kind, fileName }, query }, { files }) =>
      kind === 'photo'
        ? new Download(
            'image/jpeg',
            createReadStream(files.pathOf(query.size === 'thumbnail' ? thumbnailName(id) : id)),
          )
        : new Download('application/octet-stream', createReadStream(files.pathOf(id)), fileName),
    ),
    route(uploadKeyApi.read, signedIn, ({ caller }, services) => readUploadKey(services, caller.id)),
    route(uploadKeyApi.make, signedIn, ({ caller }, services) => makeUploadKey(services, caller.id)),
    route(uploadKeyApi.revoke, signedIn, ({ caller }, { db }) => revokeUploadKey(db, caller.id)),
  ],
};
