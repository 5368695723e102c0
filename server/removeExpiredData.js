/** Deletes what the policy no longer keeps. Any number of processes may run it. */
export const removeExpiredData = ({ store, policy, getNow }) => {
  const now = getNow();
  return store.removeExpired({
    now,
    sessionCutoff: now - policy.sessionIdleMs,
    signInCutoff: now - policy.signInRetentionMs,
    mediaCutoff: now - policy.unusedMediaRetentionMs,
  });
};
