const rule = (name, from, to) => ({ name, severity: 'error', from, to });

/** The import rules of docs/architecture.md. */
module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule('every-import-resolves', {}, { couldNotResolve: true }),
    rule('core-is-pure', { path: '^core/' }, { pathNot: '^core/|node_modules/zod/' }),
    rule(
      'backend-and-frontend-stay-apart',
      { path: '^(backend|frontend)/' },
      { path: '^(backend|frontend)/', pathNot: '^$1/' },
    ),
    rule(
      'modules-meet-through-their-index',
      { path: '^backend/src/modules/([^/]+)/' },
      { path: '^backend/src/modules/[^/]+/', pathNot: '^backend/src/modules/($1/|[^/]+/index\\.ts$)' },
    ),
    rule(
      'infra-knows-no-module',
      { path: '^backend/src/(infra|http|workout-files)/' },
      { path: '^backend/src/(modules|demo)/' },
    ),
    rule(
      'features-meet-through-their-index',
      { path: '^frontend/src/features/([^/]+)/' },
      { path: '^frontend/src/features/', pathNot: '^frontend/src/features/($1/|[^/]+/index\\.ts$)' },
    ),
    rule(
      'nothing-below-knows-a-feature',
      { path: '^frontend/src/', pathNot: '^frontend/src/features/' },
      { path: '^frontend/(app|src/features)/' },
    ),
    rule('platform-is-the-bottom', { path: '^frontend/src/platform/' }, { path: '^frontend/src/(?!platform/)' }),
  ],
  options: {
    exclude: '\\.test\\.tsx?$',
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'scripts/import-aliases.cjs' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
