/** Prints the quantities of each plan file as one line of JSON. */
import { readFileSync } from 'node:fs';

import { measurePlan } from './measurePlan.js';

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run measure -- FILE...');
  process.exitCode = 2;
}
filePaths.forEach(filePath => {
  const plan = JSON.parse(readFileSync(filePath, 'utf8'));
  console.log(JSON.stringify(measurePlan(plan)));
});
