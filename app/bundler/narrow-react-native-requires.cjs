const { existsSync } = require('node:fs');
const { dirname, join } = require('node:path');

const EXPORTS_PATH = 'dist/exports';
const PACKAGE_DIRECTORY = dirname(require.resolve('react-native-web/package.json'));

function isWebExportRead({ parent }) {
  if (parent.type !== 'MemberExpression' || parent.computed) return false;
  return existsSync(join(PACKAGE_DIRECTORY, EXPORTS_PATH, parent.property.name));
}

/**
 * React Native Web's Babel plugin turns each named import into an import of that one component.
 * This plugin does the same for Expo Router's `require('react-native').View`, which would
 * otherwise bundle and run every component.
 */
module.exports = function narrowReactNativeRequires({ template }) {
  function narrowDeclarator(path) {
    const { id, init } = path.node;
    if (init?.callee?.name !== 'require' || init.arguments[0]?.value !== 'react-native') return;
    const references = path.scope.getBinding(id.name)?.referencePaths;
    if (!references?.every(isWebExportRead)) return;

    for (const { parent, parentPath } of references) {
      const specifier = `react-native-web/${EXPORTS_PATH}/${parent.property.name}`;
      parentPath.replaceWith(template.expression.ast(`require('${specifier}').default`));
    }
    path.remove();
  }

  // On entering the program, it runs before React Native Web's plugin.
  return {
    visitor: { Program: (path) => path.traverse({ VariableDeclarator: narrowDeclarator }) },
  };
};
