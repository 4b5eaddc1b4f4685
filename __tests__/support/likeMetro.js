const { createTransformer } = require('babel-jest').default;
const { inlineRequiresPlugin } = require('metro-transform-plugins');
const { presets, plugins } = require('../../babel.config');

/** As in the phone's bundle, a module loads where it is first used. */
const inlineRequires = { exclude: /__tests__/, plugins: [inlineRequiresPlugin] };

// Presets run last to first.
module.exports = createTransformer({ configFile: false, plugins, presets: [inlineRequires, ...presets] });
