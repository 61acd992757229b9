const NATIVE_CAPABILITIES = [
  '@op-engineering/',
  '@react-native-community/',
  '@sentry/',
  'react-native-haptic-feedback',
  'expo-(audio|background-task|camera|clipboard|crypto|document-picker|file-system)',
  'expo-(image-manipulator|image-picker|intent-launcher|keep-awake|localization|location)',
  'expo-(network|notifications|print|secure-store|sharing|speech|task-manager)',
].map((name) => `node_modules/${name}`);

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImports('no-cycles', {}, { circular: true }),
    forbidImports('domain-is-pure', { path: '^domain/' }, { path: '^(app|server|dev|e2e|bench)/' }),
    forbidImports(
      'app-imports-only-domain',
      { path: '^app/' },
      { path: '^(server|dev|e2e|bench)/' },
    ),
    forbidImports(
      'server-imports-only-domain',
      { path: '^server/' },
      { path: '^(app|dev|e2e|bench)/' },
    ),
    forbidImports('dev-imports-no-tests', { path: '^dev/' }, { path: '^(e2e|bench)/' }),
    forbidImports('nothing-imports-routes', { path: '^app/src/[^/]+/' }, { path: '^app/src/app/' }),
    forbidImports(
      'lazy-screens-share-one-chunk',
      { path: '^app/src/' },
      {
        dynamic: true,
        path: '^app/src/features/',
        // The other holds a large library that nothing else imports.
        pathNot: '/(lazy-exports|bar-plot)\\.tsx?$',
      },
    ),
    forbidImports(
      'lower-layers-import-no-features',
      { path: '^app/src/(data|ui|i18n|device)/' },
      { path: '^app/src/features/' },
    ),
    forbidImports(
      'data-imports-no-ui',
      { path: '^app/src/(data|device|i18n)/' },
      { path: '^app/src/ui/' },
    ),
    forbidImports(
      'only-device-imports-native-capabilities',
      { path: '^app/src/', pathNot: '^app/src/device/' },
      { path: NATIVE_CAPABILITIES },
    ),
    forbidImports(
      'only-entry-points-import-adapters',
      { path: '^app/src/', pathNot: '^app/src/device/' },
      { path: '^app/src/device/(real-device|.*/adapter)' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(app|server|dev|bench)/dist/|^e2e/test-results/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
