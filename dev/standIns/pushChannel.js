import { createEventStreamChannel } from '../../src/api/eventStream';

const streamChannel = createEventStreamChannel();
const listeners = new Set();

/** The phone's own channel, which also runs in a browser, plus messages on demand. */
export default {
  ...streamChannel,
  onMessage: listener => {
    const removeStreamListener = streamChannel.onMessage(listener);
    listeners.add(listener);

    return () => {
      removeStreamListener();
      listeners.delete(listener);
    };
  },
  emitMessage: () => listeners.forEach(listener => listener()),
};
