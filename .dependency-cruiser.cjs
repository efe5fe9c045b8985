const SHIPPED = '^(domain|server|mobile|backoffice)/'
const TESTS = '/(test|__tests__)/'
// Each of the app's layers may import only those after it.
const APP_LAYERS = [
  'app',
  'providers',
  'components',
  'hooks',
  'lib',
  'api',
  'stores',
]

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to }
}

module.exports = {
  forbidden: [
    forbidImports('no-cycles', {}, { circular: true }),
    {
      ...forbidImports(
        'no-cycles-between-server-features',
        { path: '^server/src/.' },
        { circular: true },
      ),
      scope: 'folder',
    },
    forbidImports('no-unresolved-imports', {}, { couldNotResolve: true }),
    forbidImports(
      'shipped-code-imports-no-tooling',
      { path: SHIPPED, pathNot: TESTS },
      { path: `^(dev|test|bench|scripts)/|^[^/]+${TESTS}` },
    ),
    forbidImports(
      'workspaces-share-only-domain',
      { path: SHIPPED, pathNot: TESTS },
      { path: '^(server|mobile|backoffice)/', pathNot: '^$1/' },
    ),
    ...APP_LAYERS.map((layer, index) =>
      forbidImports(
        `${layer}-imports-no-higher-layer`,
        { path: `^mobile/${layer}/` },
        { path: `^mobile/(${APP_LAYERS.slice(0, index).join('|')})/` },
      ),
    ),
    forbidImports(
      'only-the-entry-imports-device-services',
      { path: '^mobile/', pathNot: ['^mobile/(index\\.ts|device/)', TESTS] },
      { path: '^mobile/device/' },
    ),
    forbidImports(
      'views-call-endpoints-only-through-hooks',
      { path: '^mobile/(app|components)/' },
      { path: '^mobile/api/', pathNot: '^mobile/api/(problem|client)\\.ts' },
    ),
    forbidImports(
      'time-zones-stay-on-the-server',
      { path: '^mobile/index\\.ts' },
      { path: 'temporal-polyfill', reachable: true },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev/)?(server|mobile|backoffice)/(dist|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
}
