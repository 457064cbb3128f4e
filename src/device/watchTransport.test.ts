import { DeviceEventEmitter, TurboModuleRegistry } from 'react-native';

// Only the TurboModule is mocked, so these tests also run the library's JavaScript.
function createNativeModule() {
  return {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    dequeueUserInfo: jest.fn(),
    getQueuedUserInfo: jest.fn(async () => ({})),
    sendMessage: jest.fn(async () => ({})),
    transferUserInfo: jest.fn(),
    updateApplicationContext: jest.fn(),
  };
}

const nativeModule = createNativeModule();
const listener = { onMessage: jest.fn(), onAvailable: jest.fn() };
let transport;
let unsubscribe;

beforeAll(() => {
  const getEnforcing = jest.spyOn(TurboModuleRegistry, 'getEnforcing');
  getEnforcing.mockReturnValueOnce(nativeModule);
  transport = jest.requireActual('./watchTransport.ios').createWatchTransport();
  getEnforcing.mockRestore();
});

beforeEach(() => {
  Object.assign(nativeModule, createNativeModule());
  jest.clearAllMocks();
});

afterEach(() => unsubscribe?.());

async function subscribeListener() {
  unsubscribe = transport.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
}

test('forwards the payloads of messages and transfers', async () => {
  await subscribeListener();

  DeviceEventEmitter.emit('WatchReceiveMessage', { payload: 'message' });
  DeviceEventEmitter.emit('WatchUserInfoReceived', { id: '1', userInfo: { payload: 'transfer' } });

  expect(listener.onMessage.mock.calls).toEqual([['message'], ['transfer']]);
});

test('forwards earlier transfers, skipping one without a string payload', async () => {
  nativeModule.getQueuedUserInfo.mockResolvedValue({
    1: { payload: 'first' },
    2: { payload: 2 },
    3: { payload: 'third' },
  });

  await subscribeListener();

  expect(listener.onMessage.mock.calls).toEqual([['first'], ['third']]);
});

test('attaches every listener synchronously, before buffered events are flushed', () => {
  unsubscribe = transport.subscribe(listener);

  expect(nativeModule.addListener.mock.calls.flat()).toEqual([
    'WatchReceiveMessage',
    'WatchUserInfoReceived',
    'WatchReachabilityChanged',
    'WatchPairStatusChanged',
    'WatchInstallStatusChanged',
  ]);
});

test.each([
  ['WatchReachabilityChanged', 'reachability'],
  ['WatchPairStatusChanged', 'paired'],
  ['WatchInstallStatusChanged', 'installed'],
])('reports availability when %s carries true, and not false', async (eventName, key) => {
  await subscribeListener();

  DeviceEventEmitter.emit(eventName, { [key]: false });
  expect(listener.onAvailable).not.toHaveBeenCalled();
  DeviceEventEmitter.emit(eventName, { [key]: true });

  expect(listener.onAvailable).toHaveBeenCalledTimes(1);
});

test('forwards nothing after unsubscribing', async () => {
  await subscribeListener();

  unsubscribe();
  DeviceEventEmitter.emit('WatchReceiveMessage', { payload: 'message' });

  expect(listener.onMessage).not.toHaveBeenCalled();
});

test('publishes the context as one string', () => {
  transport.publishContext('context');

  expect(nativeModule.updateApplicationContext).toHaveBeenCalledWith({ payload: 'context' });
});

test('sends only a message while the watch is reachable', async () => {
  transport.sendMessage('acknowledgement');
  await jest.advanceTimersByTimeAsync(0);

  expect(nativeModule.sendMessage).toHaveBeenCalledWith({ payload: 'acknowledgement' });
  expect(nativeModule.transferUserInfo).not.toHaveBeenCalled();
});

test('falls back to a transfer when the message fails', async () => {
  nativeModule.sendMessage.mockRejectedValue(new Error('WCErrorCodeNotReachable'));

  transport.sendMessage('acknowledgement');
  await jest.advanceTimersByTimeAsync(0);

  expect(nativeModule.transferUserInfo).toHaveBeenCalledWith({ payload: 'acknowledgement' });
});

test('other platforms have no transport', () => {
  expect(jest.requireActual('./watchTransport.ts').createWatchTransport()).toBeNull();
});
