// NativeWind compiles class names in Metro. This does the same for Jest, so that tests see the
// styles that a phone gets. The APIs are internal, which is why NativeWind's version is pinned.
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { execFileSync } = require('node:child_process');
const { mkdtempSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

module.exports = function compileStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  const stylesPath = join(mkdtempSync(join(tmpdir(), 'pacelane-')), 'styles.json');
  writeFileSync(stylesPath, JSON.stringify(styles));
  process.env.COMPILED_STYLES_PATH = stylesPath;
};
