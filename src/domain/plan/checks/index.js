export { checkPlan } from './checkPlan.js';
export { describeCheck } from './describeCheck.js';
export { getCheckView } from './getCheckView.js';
