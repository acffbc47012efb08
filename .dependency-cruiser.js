const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const unitTests = '\\.test\\.tsx?$';

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'product-never-imports-tooling',
      { path: '^(apps|packages)/' },
      { path: '^(dev|test|bench)/' },
    ),
    forbid(
      'domain-has-no-node',
      { path: '^packages/', pathNot: unitTests },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'domain-has-no-app-or-react',
      { path: '^packages/' },
      { path: '^apps/|node_modules/(react|expo)' },
    ),
    forbid('server-never-imports-the-app', { path: '^apps/server/' }, { path: '^apps/mobile/' }),
    forbid(
      'app-imports-only-the-router',
      { path: '^apps/mobile/' },
      { path: '^apps/server/', pathNot: '^apps/server/src/router\\.ts$' },
    ),
    forbid(
      'app-imports-only-types-of-the-server',
      { path: '^apps/mobile/' },
      { path: '^apps/server/', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'only-entry-points-import-adapters',
      { path: '^apps/', pathNot: ['/adapters/', '/src/(main|cli)\\b', '/mobile/index', unitTests] },
      { path: '^apps/[^/]+/src/adapters/' },
    ),
    forbid(
      'app-features-stand-alone',
      { path: '^apps/mobile/src/features/([^/]+)/' },
      { path: '^apps/mobile/src/features/', pathNot: '^apps/mobile/src/features/$1/' },
    ),
    forbid(
      'only-routes-import-app-features',
      { path: '^apps/mobile/src/', pathNot: ['^apps/mobile/src/(app|features)/', unitTests] },
      { path: '^apps/mobile/src/features/' },
    ),
    forbid(
      'ui-knows-no-network',
      { path: '^apps/mobile/src/ui/' },
      { path: '^apps/mobile/src/(sync|data|parts)/|node_modules/@(trpc|tanstack)/' },
    ),
    forbid(
      'sync-is-plain-typescript',
      { path: '^apps/mobile/src/sync/' },
      {
        path: '^apps/mobile/src/(ui|data|map|parts)/|node_modules/(react|expo)',
        dependencyTypesNot: ['type-only'],
      },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|public|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
