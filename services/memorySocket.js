import EventEmitter from 'eventemitter3';

/** A stand-in for the socket, with the same event names. Its `server` plays the other end. */
export function createMemorySocket() {
  const toApp = new EventEmitter();
  const sent = [];
  let open = false;

  return {
    on(event, listener) {
      toApp.on(event, listener);
      return () => toApp.off(event, listener);
    },

    send(event, data) {
      if (open) sent.push({ event, data });
      return open;
    },

    server: {
      received: (name) => sent.filter(({ event }) => event === name).map(({ data }) => data),
      emit: (event, data) => open && toApp.emit(event, data),
      open() {
        open = true;
        toApp.emit('open');
      },
      close() {
        open = false;
        toApp.emit('close', { wasOpen: true });
      },
    },
  };
}
