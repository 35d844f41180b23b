import { renderSignedInApp, SAFE_AREA_INSETS } from '../../testing/render-app';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
    act,
    fireEvent,
    screen,
    waitFor,
    within,
} from '@testing-library/react-native';
import {
    DeviceEventEmitter,
    KeyboardAvoidingView,
    Platform,
} from 'react-native';
import { goBack, openPath } from '../../navigation/actions';
import { showToast } from '../../stores/feedback-store';

const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 336;

/** Picks `date` in the system's picker, and returns the props that it was opened with. */
async function pickValue(label, date) {
    fireEvent.press(screen.getByLabelText(label));
    const pickerProps =
        Platform.OS === 'android'
            ? DateTimePickerAndroid.open.mock.lastCall[0]
            : (await waitFor(() => screen.UNSAFE_getByType('DateTimePicker')))
                  .props;
    await act(async () => pickerProps.onValueChange({}, date));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
    return pickerProps;
}

test('the keyboard covers neither Save, nor the discard question, nor a toast', async () => {
    await renderSignedInApp('caregiver');
    const frame = screen
        .UNSAFE_getByType(KeyboardAvoidingView)
        .findByType('View');
    fireEvent(frame, 'layout', {
        persist: jest.fn(),
        nativeEvent: {
            layout: { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT },
        },
    });
    await act(async () => openPath('/today/status'));
    const eventPrefix = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';
    await act(async () =>
        DeviceEventEmitter.emit(`${eventPrefix}Show`, {
            endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT },
        }),
    );

    // The two paddings leave Save 8 above the keyboard.
    expect(frame).toHaveStyle({
        paddingBottom: KEYBOARD_HEIGHT - SAFE_AREA_INSETS.bottom,
    });
    expect(
        frame.find(
            (node) => node.type === 'View' && node.props.role === 'dialog',
        ),
    ).toHaveStyle({
        paddingBottom: SAFE_AREA_INSETS.bottom + 8,
    });
    await act(async () => showToast('Saved'));
    expect(within(frame).getByText('Saved')).toBeTruthy();
    fireEvent.changeText(screen.getByLabelText('Status note'), 'Resting');
    fireEvent.press(screen.getByLabelText('Close'));
    expect(await within(frame).findByText('Keep editing')).toBeTruthy();

    await act(async () => DeviceEventEmitter.emit(`${eventPrefix}Hide`, {}));
    expect(frame).toHaveStyle({ paddingBottom: 0 });
    fireEvent.press(screen.getByText('Discard'));
});

test('the system pickers start at the wall time of the circle and return what was picked', async () => {
    await renderSignedInApp('caregiver');
    await act(async () => openPath('/vitals/new?type=pulse'));

    const dateProps = await pickValue(/: date$/, new Date(2027, 0, 5, 0, 0));
    expect(dateProps.value.toDateString()).toBe('Thu Jan 07 2027');
    expect(screen.getByLabelText(/: date$/)).toHaveAccessibilityValue({
        text: /5\sJan/,
    });

    const timeProps = await pickValue(/: time$/, new Date(2021, 0, 13, 23, 5));
    expect(timeProps.value.getHours()).toBe(12);
    expect(timeProps).toMatchObject(
        Platform.OS === 'ios' ? { locale: 'en-GB' } : { is24Hour: true },
    );
    expect(screen.getByLabelText(/: time$/)).toHaveAccessibilityValue({
        text: '23:05',
    });
});

test('a link to another subject opens a second sheet and leaves the input in the first', async () => {
    await renderSignedInApp('caregiver');
    await act(async () => openPath('/vitals/new?type=pulse'));
    fireEvent.changeText(screen.getByLabelText(/^Note/), 'After a walk');

    await act(async () => openPath('/vitals/new?type=weight'));
    expect(screen.queryByDisplayValue('After a walk')).toBeNull();
    await act(async () => goBack());
    expect(screen.getByDisplayValue('After a walk')).toBeTruthy();
});
