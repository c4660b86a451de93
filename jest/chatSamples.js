export const ME = { id: 'me', displayName: 'Ann', username: 'ann' };
const BEN = { id: 'ben', displayName: 'Ben', username: 'ben' };

export const sampleMessage = (seq, { sender = BEN, ...fields } = {}) => ({
  id: `message-${seq}`,
  conversationId: 'chat',
  clientId: `client-${seq}`,
  seq,
  version: seq,
  senderId: sender.id,
  sender,
  text: `Number ${seq}`,
  reactions: [],
  myReaction: null,
  createdAt: '2027-07-10T12:00:00Z',
  ...fields,
});

export const sampleConversation = (fields) => ({
  id: 'chat',
  kind: 'direct',
  member: BEN,
  state: 'open',
  muted: false,
  unread: 0,
  readSeq: 0,
  peerReadSeq: 0,
  version: 0,
  epoch: 0,
  ...fields,
});
