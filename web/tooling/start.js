// Serves the browser entry point with live reload.
import { runExpo } from './expoCli.js';

await runExpo(['start', '--web', ...process.argv.slice(2)]);
