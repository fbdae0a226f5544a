const TEST_FILE = '\\.test\\.tsx?$';
const MOBILE = '^apps/mobile/src';

function forbidImport(name, from, to) {
  return { name, severity: 'error', from: { path: from, pathNot: TEST_FILE }, to };
}

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'no-unresolved-alias',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true, path: '^@(/|parciometro)' },
    },
    forbidImport('domain-imports-only-zod', '^packages/domain', {
      pathNot: '^(packages/domain|node_modules/zod)/',
    }),
    forbidImport('contract-imports-only-domain-and-zod', '^packages/contract', {
      pathNot: '^(packages|node_modules/zod)/',
    }),
    forbidImport('apps-import-no-tooling', '^apps/', { path: '^(dev|test|bench)/' }),
    forbidImport('apps-are-independent', '^apps/([^/]+)/', {
      path: '^apps/',
      pathNot: '^apps/$1/',
    }),
    forbidImport('features-are-below-app', `${MOBILE}/features/`, { path: `${MOBILE}/app/` }),
    forbidImport('state-is-below-features', `${MOBILE}/state/`, {
      path: `${MOBILE}/(app|features)/`,
    }),
    forbidImport('shared-is-below-state', `${MOBILE}/(shared|platform)/`, {
      path: `${MOBILE}/(app|features|state)/`,
    }),
    forbidImport('features-import-each-other-by-index', `${MOBILE}/features/([^/]+)/`, {
      path: `${MOBILE}/features/`,
      pathNot: [`${MOBILE}/features/$1/`, `${MOBILE}/features/[^/]+/index\\.ts$`],
    }),
    forbidImport('only-the-entry-imports-native-services', `${MOBILE}/(?!platform/native/)`, {
      path: `${MOBILE}/platform/native/`,
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
