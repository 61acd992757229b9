const remapping = require('@jridgewell/remapping');
const { minifySync } = require('oxc-minify');

/** Oxc is faster than Metro's Terser, and names variables alike in every module, which gzips better. */
module.exports = function minifyModule({ code, map, filename, reserved }) {
  const result = minifySync('module.js', code, {
    compress: { target: 'es2020' },
    mangle: { reserved },
    codegen: { asciiOnly: true },
    sourcemap: true,
  });
  const [error] = result.errors;
  if (error) throw new Error(`Cannot minify ${filename}: ${error.message}`);
  return { code: result.code, map: remapping([result.map, map], () => null) };
};
