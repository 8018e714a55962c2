const { require: requireTypeScript } = require('tsx/cjs/api');

/** Jest's global set-up: the demo, as the server that every screen is rendered against. */
module.exports = async function startDemo() {
  const { buildServer } = await import('../../scripts/build-server.mjs');
  await buildServer();
  const { startDemoProcess } = requireTypeScript('../../backend/test/process.ts', module.filename);
  globalThis.demo = await startDemoProcess();
  process.env.DEMO_URL = globalThis.demo.url;
};
