/** Carries storage changes to the other tabs of this origin. */
export const createTabChannel = channelName => {
  const channel = new BroadcastChannel(channelName);
  return {
    publish: message => channel.postMessage(message),
    subscribe: listener =>
      channel.addEventListener('message', event => listener(event.data)),
  };
};
