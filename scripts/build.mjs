await import('./install.mjs');
await import('./prepare.mjs');
