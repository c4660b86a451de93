import { createReconnectingSocket } from '../reconnectingSocket';

let dialled;
let socket;
let stop;
const latest = () => dialled.at(-1);
const answer = (event = 'pong') => latest().onmessage({ data: JSON.stringify({ event, data: {} }) });

function accept() {
  latest().readyState = 1;
  latest().onopen();
  answer();
}

/** How long passes before the next attempt. */
function waitAfterLoss() {
  const lostAt = Date.now();
  latest().onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - lostAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  dialled = [];
  socket = createReconnectingSocket(() => {
    dialled.push({ readyState: 0, send: jest.fn(), close: jest.fn() });
    return latest();
  });
  stop = socket.start();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('waits longer after each failure, up to a limit, and starts over once the server answers', () => {
  expect(Array.from({ length: 7 }, waitAfterLoss)).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
  accept();
  expect(waitAfterLoss()).toBe(500);
});

test('keeps a quiet connection that answers pings, and replaces one that does not', () => {
  accept();
  jest.advanceTimersByTime(25_000);
  answer();
  jest.advanceTimersByTime(25_000);
  expect(dialled).toHaveLength(1);

  jest.advanceTimersByTime(10_500);
  expect(dialled).toHaveLength(2);
  expect(dialled[0].close).toHaveBeenCalled();
  expect(socket.send('typing.start', {})).toBe(false);
});

test('waking skips the wait without opening a second connection', () => {
  latest().onclose({ code: 1006 });
  socket.wake();
  socket.wake();
  accept();
  jest.advanceTimersByTime(20_000);
  expect(dialled).toHaveLength(2);
});

test('stays closed once stopped', () => {
  accept();
  stop();
  socket.wake();
  jest.advanceTimersByTime(60_000);
  expect(dialled).toHaveLength(1);
});
