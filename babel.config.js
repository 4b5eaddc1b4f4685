const presetOptions = {
    // Without its runtime's version, Babel copies the newer helpers into each module that needs them.
    enableBabelRuntime: require('@babel/runtime/package.json').version,
    // Leaves classes as they are, since the phone's Hermes has them.
    unstable_transformProfile: 'hermes-stable',
};

module.exports = {
    presets: [['module:@react-native/babel-preset', presetOptions]],
    plugins: ['react-native-worklets/plugin'],
};
