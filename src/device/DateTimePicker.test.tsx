import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeClock } from '../../test/fakes/fakeClock';
import { createFakeHaptics } from '../../test/fakes/fakeHaptics';
import { createFakeLifecycle } from '../../test/fakes/fakeLifecycle';
import { createFakeLocale } from '../../test/fakes/fakeLocale';
import { FakeSafeAreaProvider } from '../../test/fakes/FakeSafeAreaProvider';
import { OverlayHost } from '../components/Overlay';
import { subscribeToToasts } from '../hooks/toasts';
import { LocaleProvider } from '../hooks/useLocale';
import { ServicesContext } from '../hooks/useServices';
import { DateTimePicker as AndroidPicker } from './DateTimePicker.android';
import { DateTimePicker as IosPicker } from './DateTimePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

/** UTC+5:45 differs from the zone of the test process, as a stale zone on Hermes would. */
const TIME_ZONE = 'Asia/Kathmandu';

const services = {
  clock: createFakeClock(),
  haptics: createFakeHaptics(),
  lifecycle: createFakeLifecycle(),
  locale: createFakeLocale(),
};
services.clock.state.timeZone = TIME_ZONE;

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <FakeSafeAreaProvider>
        <LocaleProvider>
          <OverlayHost>{children}</OverlayHost>
        </LocaleProvider>
      </FakeSafeAreaProvider>
    </ServicesContext>
  );
}

function renderPicker(Picker, overrides = {}) {
  const props = {
    title: 'Date',
    mode: 'date',
    value: '2027-01-10',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<Picker {...props} />, { wrapper: Providers });
  return props;
}

const getIosProps = () => NativeDateTimePicker.mock.lastCall[0];
const getAndroidProps = () => DateTimePickerAndroid.open.mock.lastCall[0];

function selectOnIos(instant) {
  act(() => getIosProps().onValueChange({}, new Date(instant)));
}

function confirmOnIos(instant) {
  selectOnIos(instant);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function confirmOnAndroid(instant) {
  getAndroidProps().onValueChange({}, new Date(instant));
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['iOS', IosPicker, getIosProps, confirmOnIos],
  ['Android', AndroidPicker, getAndroidProps, confirmOnAndroid],
])('on %s', (_platform, Picker, getNativeProps, confirmInstant) => {
  test('passes the date and its limits in the device zone', () => {
    renderPicker(Picker, { minimumDate: '2026-12-11', maximumDate: '2027-01-10' });
    expect(getNativeProps()).toMatchObject({
      timeZoneName: TIME_ZONE,
      value: new Date('2027-01-10T12:00+05:45'),
      minimumDate: new Date('2026-12-11T12:00+05:45'),
      maximumDate: new Date('2027-01-10T12:00+05:45'),
    });
  });

  test('passes the time in the device zone', () => {
    renderPicker(Picker, { mode: 'time', value: '00:30' });
    expect(getNativeProps().value).toEqual(new Date('2024-01-15T00:30+05:45'));
  });

  test.each([
    ['date', '2027-01-10', '2027-01-09'],
    ['time', '08:00', '00:05'],
  ])('confirms the %s in the device zone', (mode, value, expectedValue) => {
    const { onConfirm } = renderPicker(Picker, { mode, value });
    confirmInstant('2027-01-09T00:05+05:45');
    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  });
});

test('on iOS, Cancel discards the selection', () => {
  const { onConfirm, onCancel } = renderPicker(IosPicker);
  selectOnIos('2027-01-09T12:00+05:45');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

describe('the Android dialog', () => {
  test('calls onCancel when dismissed', () => {
    const { onCancel } = renderPicker(AndroidPicker);
    getAndroidProps().onDismiss();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('stays open across a render and calls the latest onConfirm', () => {
    const props = renderPicker(AndroidPicker);
    const onConfirm = jest.fn();
    screen.rerender(<AndroidPicker {...props} onConfirm={onConfirm} />);
    confirmOnAndroid('2027-01-09T12:00+05:45');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onConfirm).toHaveBeenCalledWith('2027-01-09');
  });

  test('closes on unmount', () => {
    renderPicker(AndroidPicker);
    expect(DateTimePickerAndroid.dismiss).not.toHaveBeenCalled();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });

  test('shows an error toast and cancels if it cannot open', () => {
    const onToast = jest.fn();
    const unsubscribe = subscribeToToasts(onToast);
    const { onCancel } = renderPicker(AndroidPicker);
    getAndroidProps().onError(new Error('E_NO_ACTIVITY'));
    unsubscribe();
    expect(onToast).toHaveBeenCalledWith(expect.objectContaining({ kind: 'error' }));
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
