// The bundler looks for the browser's entry point beside index.js.
// At the script's top level, a library's caught exception would make V8 parse the whole bundle again whenever DevTools is attached.
queueMicrotask(() => require('./web/index.js'));
