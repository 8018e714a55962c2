await import('./install.mjs');
const { buildServer } = await import('./build-server.mjs');
const { buildWeb } = await import('./build-web.mjs');
await buildServer();
await buildWeb();
