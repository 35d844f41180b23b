import { act, fireEvent, screen } from '@testing-library/react-native';
import { openScreen } from '../../navigation/actions';
import { renderSignedInApp } from '../../testing/render-app';

test('a screen reader steps through the chart, and a pasted pressure fills both fields', async () => {
    await renderSignedInApp('caregiver');
    await act(async () => openScreen('Vitals'));
    fireEvent(await screen.findByTestId('chart-area'), 'layout', {
        nativeEvent: { layout: { width: 328 } },
    });
    const getChart = () => screen.getByLabelText(/^Blood pressure chart/);
    expect(getChart()).toHaveAccessibilityValue({ text: /mmHg · Today/ });
    fireEvent(getChart(), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
    });
    expect(getChart()).toHaveAccessibilityValue({
        text: /mmHg · Yesterday.*Maria/,
    });

    await act(async () => openScreen('NewReading'));
    fireEvent.changeText(await screen.findByLabelText('Systolic'), '120/80');
    expect(screen.getByLabelText('Systolic')).toHaveDisplayValue('120');
    expect(screen.getByLabelText('Diastolic')).toHaveDisplayValue('80');
});
