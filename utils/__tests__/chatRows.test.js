import { ME, sampleMessage } from '../../jest/chatSamples';
import { layOutRows } from '../chatRows';

const layOut = (thread, known) =>
  layOutRows({ messages: [], pending: [], hasOlder: false, myId: ME.id, ...thread }, known);
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => sampleMessage(from + index));

test('unsent messages come last even when the phone thinks it is yesterday', () => {
  const pending = ['1', '2', '3'].map((text) => ({ clientId: text, text, createdAt: '2027-07-09T12:00:00Z' }));
  const rows = layOut({ messages: [sampleMessage(1)], pending });
  expect(rows.map(({ message }) => message.text)).toEqual(['Number 1', '1', '2', '3']);
  expect(rows.filter(({ startsDay }) => startsDay)).toHaveLength(1);
});

test('a message keeps its one row as it goes from sending to read', () => {
  const pending = [{ clientId: 'client-1', text: 'Number 1', createdAt: '2027-07-10T12:00:00Z' }];
  const messages = [sampleMessage(1, { sender: ME })];
  const stages = [{ pending }, { pending, messages, peerReadSeq: 0 }, { messages, peerReadSeq: 1 }].flatMap((stage) =>
    layOut(stage),
  );
  expect(stages.map(({ status }) => status)).toEqual(['sending', 'sent', 'read']);
  expect(new Set(stages.map(({ key }) => key)).size).toBe(1);
});

test("the new-messages line sits above the first unread message of someone else's", () => {
  const messages = [sampleMessage(1), sampleMessage(2, { sender: ME }), sampleMessage(3), sampleMessage(4)];
  expect(layOut({ messages, newSince: 1 }).map(({ startsNew }) => startsNew)).toEqual([false, false, true, false]);
});

test('loading older messages changes none of the rows already shown', () => {
  const shown = layOut({ messages: range(51, 100), hasOlder: true, newSince: 10 });
  expect(layOut({ messages: range(1, 100), newSince: 10 }).slice(-shown.length)).toEqual(shown);
});

test('a row is a new object only when it changes', () => {
  const known = new WeakMap();
  const messages = [sampleMessage(1), sampleMessage(2, { sender: ME }), sampleMessage(3), sampleMessage(4)];
  let shown = layOut({ messages, peerReadSeq: 0 }, known);
  function redrawnBy(change) {
    const [before, thread] = [shown, { messages, peerReadSeq: 0, ...change }];
    shown = layOut(thread, known);
    expect(shown).toEqual(layOut(thread));
    return shown.filter((row) => !before.includes(row)).map(({ message }) => message.text);
  }

  expect(redrawnBy({ pending: [{ clientId: 'new', text: 'Hi', createdAt: '2027-07-10T12:00:00Z' }] })).toEqual(['Hi']);
  expect(redrawnBy({ peerReadSeq: 2 })).toEqual(['Number 2']);
  expect(redrawnBy({ peerReadSeq: 2, newSince: 3 })).toEqual(['Number 4']);
  expect(redrawnBy({ peerReadSeq: 2, newSince: 3, messages: messages.slice(1) })).toEqual(['Number 2']);
});
