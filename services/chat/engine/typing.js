const REPEAT_MS = 3000;
const LAPSE_MS = 6000;

/** Who is typing, both ways. The store's `typing` is a list of `{conversationId, memberId, displayName}`. */
export function createTyping({ socket, store }) {
  const lapses = new Map();
  const announced = new Map();
  const keyOf = ({ conversationId, memberId }) => `${conversationId} ${memberId}`;
  const everyone = () => store.getState().typing;

  function remove(typist) {
    const key = keyOf(typist);
    clearTimeout(lapses.get(key));
    if (lapses.delete(key)) store.setState({ typing: everyone().filter((other) => keyOf(other) !== key) });
  }

  return {
    remove,
    clear: () => everyone().forEach(remove),

    hear({ typing, ...typist }) {
      if (!typing) return remove(typist);
      const key = keyOf(typist);
      if (!lapses.has(key)) store.setState({ typing: [...everyone(), typist] });
      clearTimeout(lapses.get(key));
      lapses.set(key, setTimeout(remove, LAPSE_MS, typist));
    },

    /** Call on every keystroke; the server hears of it every few seconds. */
    announce(conversationId, typing) {
      if (!typing) return void (announced.delete(conversationId) && socket.send('typing.stop', { conversationId }));
      if (Math.abs(Date.now() - announced.get(conversationId)) < REPEAT_MS) return;
      announced.set(conversationId, Date.now());
      socket.send('typing.start', { conversationId });
    },
  };
}
