import { renderSignedInApp, waitForRoute } from '../../testing/render-app';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openScreen } from '../../navigation/actions';

jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

test('with the camera denied, the form says so and saves without a receipt', async () => {
    // Both platforms write to one demo circle.
    const amount = Platform.OS === 'ios' ? '73.21' : '73.22';
    await renderSignedInApp('family');
    await act(async () => openScreen('NewExpense'));
    fireEvent.changeText(await screen.findByLabelText('Amount'), amount);
    fireEvent.press(screen.getByText('Camera'));
    await screen.findByText(/no access to the camera/);
    fireEvent.press(screen.getByText('Save expense'));
    await waitForRoute('Expenses');
    expect(await screen.findByText(`₪${amount}`)).toBeOnTheScreen();
});
