export { checkPlan } from './checkPlan.js';
export { describeCheck } from './describeCheck.js';
