import DateTimePicker from '@react-native-community/datetimepicker';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import '../../src/locales/i18n';
import { AndroidDatePicker } from '../../src/services/native/AndroidDatePicker';
import { IosDatePicker } from '../../src/services/native/IosDatePicker';

const { RNCDatePicker } = NativeModules;
const LOCAL_MIDNIGHT = new Date(1988, 1, 29);
const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function createProps() {
  return {
    title: 'Date of birth',
    confirmLabel: 'Done',
    value: '1990-01-01',
    minDate: '1920-01-01',
    maxDate: '2009-01-09',
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
}

function renderSheet(props) {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <IosDatePicker {...props} />
    </SafeAreaProvider>
  );
}

if (Platform.OS === 'ios') {
  test('the selected day is confirmed by the button, and not before', () => {
    const props = createProps();
    renderSheet(props);

    fireEvent(screen.UNSAFE_getByType(DateTimePicker).children[0], 'change', {
      nativeEvent: { timestamp: LOCAL_MIDNIGHT.getTime() },
    });
    expect(props.onConfirm).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(props.onConfirm).toHaveBeenCalledWith('1988-02-29');
  });

  test('closing the sheet dismisses the picker', () => {
    const props = createProps();
    renderSheet(props);
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(props.onDismiss).toHaveBeenCalled();
  });
} else {
  test('the selected day is confirmed', async () => {
    RNCDatePicker.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: LOCAL_MIDNIGHT.getTime(),
    });
    const props = createProps();
    render(<AndroidDatePicker {...props} />);
    await waitFor(() =>
      expect(props.onConfirm).toHaveBeenCalledWith('1988-02-29')
    );
  });

  test('closing the dialog dismisses the picker', async () => {
    RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
    const props = createProps();
    render(<AndroidDatePicker {...props} />);
    await waitFor(() => expect(props.onDismiss).toHaveBeenCalled());
  });

  test('a render with new callbacks does not reopen the dialog', () => {
    RNCDatePicker.open.mockReturnValue(new Promise(() => {}));
    render(<AndroidDatePicker {...createProps()} />);
    screen.rerender(<AndroidDatePicker {...createProps()} />);
    expect(RNCDatePicker.open).toHaveBeenCalledTimes(1);
  });
}
