const { resolve } = require('node:path');

/** The app's `@/` imports, in the one form in which dependency-cruiser takes an alias for a workspace. */
module.exports = { resolve: { alias: { '@': resolve(__dirname, '../frontend/src') } } };
