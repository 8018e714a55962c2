import { importsApi } from '@club/core/contract/imports';
import { ownerOf, signedIn } from '../../http/access';
import { route, type Module } from '../../http/route';
import { openUpload } from '../../http/upload';
import { importJob } from './job';
import { listFiles, listImports, readImport } from './report';
import { startImport } from './start';

export const importsModule: Module = {
  routes: [
    route(importsApi.start, signedIn, async ({ caller, request }, services) => {
      const id = await startImport(services, caller.id, await openUpload(request, importsApi.start.form));
      void services.jobs.wake(importJob);
      return readImport(services.db, id);
    }),
    route(importsApi.list, signedIn, ({ caller, query }, { db }) => listImports(db, caller.id, query)),
    route(importsApi.read, ownerOf('imports'), ({ params }, { db }) => readImport(db, params.id)),
    route(importsApi.files, ownerOf('imports'), ({ params, query }, { db }) => listFiles(db, params.id, query)),
  ],
  jobs: [importJob],
};
