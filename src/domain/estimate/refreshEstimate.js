export const refreshEstimate = project => project;
