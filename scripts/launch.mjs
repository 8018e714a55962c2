// Brings the installation and the build up to date, then runs the named program of dist/server in this process.
const [program] = process.argv.splice(2, 1);
await import('./build.mjs');
await import(`../dist/server/${program}.js`);
