const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// three's CommonJS entry calls process.emitWarning, which Hermes lacks.
const THREE_MODULE_PATH = path.join(
  path.dirname(require.resolve('three')),
  'three.module.js',
);

config.resolver.resolveRequest = (context, moduleName, platform) =>
  moduleName === 'three'
    ? { type: 'sourceFile', filePath: THREE_MODULE_PATH }
    : context.resolveRequest(context, moduleName, platform);

module.exports = config;
