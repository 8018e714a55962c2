// npm runs this after it has installed, and before it packs, which is also how an install from git gets its build.
import { buildServer } from './build-server.mjs';
import { buildWeb } from './build-web.mjs';
import { whenNotInstalled } from './project.mjs';

await whenNotInstalled(() => {});
await buildServer();
await buildWeb();
