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
    /** Call after changing a member's sessions, status, role or membership: their sockets face the gate again. */
    accessChanged: (memberId) => publish('access', { memberId }),
  };
}
