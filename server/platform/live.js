/** How features reach open sockets, in whichever process holds them. Only members whose gate is open have one. */
export function createLive(publish) {
  return {
    /** The caller has already decided who may know. */
    send(memberIds, event, data) {
      if (memberIds.length > 0) publish('frame', { memberIds, frame: JSON.stringify({ event, data }) });
    },
    broadcast(event, data, { exceptIds }) {
      publish('frame', { exceptIds, frame: JSON.stringify({ event, data }) });
    },
    /** Tells a bus topic in every process, for events that differ from one member to the next. */
    announce: publish,
    /** Call after changing a member's sessions, status, role or membership: their sockets face the gate again. */
    accessChanged: (memberId) => publish('access', { memberId }),
  };
}

/** State that a server keeps in memory, such as a queue: `create(context)` runs once for each server. */
export function perServer(create) {
  const instances = new WeakMap();
  return (context) => instances.get(context.bus) ?? instances.set(context.bus, create(context)).get(context.bus);
}
