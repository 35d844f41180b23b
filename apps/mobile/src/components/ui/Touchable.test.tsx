import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { useFeedbackStore } from '../../stores/feedback-store';
import { Touchable } from './Touchable';

let timestamp = 0;

function tapAfter(delayMs, pageY = 300) {
    timestamp += delayMs;
    return act(async () =>
        fireEvent.press(screen.getByRole('button'), {
            nativeEvent: { timestamp, pageX: 100, pageY },
        }),
    );
}

test('the second tap of a double tap does not reach the control that replaced the first', async () => {
    const markedNames = [];
    const createControl = (name) => (
        <View>
            <Touchable
                key={name}
                onPress={async () => markedNames.push(name)}
            />
        </View>
    );
    render(createControl('Ramipril'));
    await tapAfter(1000);
    screen.rerender(createControl('Metformin'));
    await tapAfter(150, 305);
    expect(markedNames).toEqual(['Ramipril']);

    await tapAfter(600);
    screen.rerender(createControl('Aspirin'));
    await tapAfter(150, 400);
    expect(markedNames).toEqual(['Ramipril', 'Metformin', 'Aspirin']);
});

test('a control that starts no action, such as a month arrow, takes every quick tap', async () => {
    const onPress = jest.fn();
    render(<Touchable onPress={onPress} />);
    for (const delayMs of [1000, 100, 100]) await tapAfter(delayMs);
    expect(onPress).toHaveBeenCalledTimes(3);
});

test('a rejected action is shown as a toast', async () => {
    const error = new Error('storage is full');
    render(<Touchable onPress={() => Promise.reject(error)} />);
    await tapAfter(1000);
    expect(useFeedbackStore.getState().toast).toMatchObject({ error });
});
