/** Returns the route on which a project opens. */
export const getProjectRouteName = ({ kind }) =>
  kind === 'quick' ? 'QuickEstimate' : 'PlanEditor';
