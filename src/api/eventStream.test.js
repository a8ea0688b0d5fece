import { advanceTime } from '../../dev/testing/TestPhone';
import { createEventStreamChannel } from './eventStream';

let requests;

/** The part of XMLHttpRequest that react-native-sse uses. */
class FakeRequest {
  static LOADING = 3;
  static DONE = 4;
  headers = {};
  responseText = '';
  abort = jest.fn();

  open(_method, url) {
    this.url = url;
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  send() {
    requests.push(this);
  }

  receiveEvent(name) {
    this.responseText += `event: ${name}\r\ndata: {}\r\n\r\n`;
    this.changeState({ status: 200, readyState: FakeRequest.LOADING });
  }

  finishResponse(status) {
    this.changeState({ status, readyState: FakeRequest.DONE });
  }

  changeState(state) {
    Object.assign(this, state).onreadystatechange();
  }
}

const registerChannel = async () => {
  const channel = createEventStreamChannel();
  channel.register('secret', { apiBaseUrl: 'http://localhost' });
  await advanceTime();
  return channel;
};

beforeEach(() => {
  jest.clearAllTimers();
  requests = [];
  global.XMLHttpRequest = FakeRequest;
});

test('sends the token in a header, not in the URL', async () => {
  await registerChannel();

  expect(requests).toMatchObject([
    {
      url: 'http://localhost/notifications/stream',
      headers: { Authorization: 'Bearer secret' },
    },
  ]);
});

test('passes on refresh events but not heartbeats', async () => {
  const listener = jest.fn();
  (await registerChannel()).onMessage(listener);

  requests[0].receiveEvent('heartbeat');
  requests[0].receiveEvent('refresh');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['a network error', request => request.onerror()],
  ['status 502', request => request.finishResponse(502)],
  ['the server ends the stream', request => request.finishResponse(200)],
])('reconnects once after %s', async (_, endRequest) => {
  await registerChannel();

  endRequest(requests[0]);
  await advanceTime(20000);

  expect(requests).toHaveLength(2);
});

test('replaces a connection whose heartbeats have stopped', async () => {
  await registerChannel();
  requests[0].receiveEvent('heartbeat');

  await advanceTime(80000);

  expect(requests[0].abort).toHaveBeenCalled();
  expect(requests).toHaveLength(2);
});

test('does not reconnect after unregister', async () => {
  const channel = await registerChannel();
  requests[0].onerror();

  channel.unregister();
  await advanceTime(600000);

  expect(requests).toHaveLength(1);
});
