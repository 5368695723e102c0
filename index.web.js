// The bundler looks for the browser's entry point beside index.js.
import './web/index.js';
