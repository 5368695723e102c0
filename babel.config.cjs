const REACT_COMPILER_OPTIONS = {
  environment: {
    // By default a callback's `row.id` is also read while rendering, and throws while `row` is null.
    enableTreatFunctionDepsAsConditional: true,
    // A function that is hoisted out of a worklet cannot be called on the UI thread.
    enableFunctionOutlining: false,
  },
};

module.exports = {
  presets: [
    ['babel-preset-expo', { 'react-compiler': REACT_COMPILER_OPTIONS }],
  ],
  env: {
    // Jest runs CommonJS, where import() is unavailable.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
