// Writes this release's small data set, <version>.zip. It is made once, at the release, and never changes after.
import { readFileSync } from 'node:fs';
import { writeBackup } from '../../src/backup/backup';
import { packagePath } from '../../src/paths';
import { readSettings } from '../../src/settings';
import { startProcess } from '../process';
import { scratchFolder } from '../scratch';
import { buildWorld } from '../world';

const { version } = JSON.parse(readFileSync(packagePath('package.json'), 'utf8'));
const folder = scratchFolder();
const env = { DATA_DIR: folder.path };
const server = await startProcess(env);
await buildWorld(server);
await server.stop();
console.log(await writeBackup(readSettings(env), `${import.meta.dirname}/${version}.zip`));
folder.remove();
