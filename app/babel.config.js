module.exports = {
  // Naming the runtime's version lets modules share Babel's helpers instead of inlining them.
  presets: [
    ['module:@react-native/babel-preset', { enableBabelRuntime: '^7.25.0' }],
  ],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
