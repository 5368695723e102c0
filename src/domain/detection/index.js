export { detectPlan } from './detectPlan.js';
export { getWorkingSize } from './workingSize.js';
