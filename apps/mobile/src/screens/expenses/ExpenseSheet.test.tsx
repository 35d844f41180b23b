import { renderSignedInApp, waitForRoute } from '../../testing/render-app';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { openScreen } from '../../navigation/actions';

jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

test('with the camera denied, the form says so and saves without a receipt', async () => {
    await renderSignedInApp('family');
    await act(async () => openScreen('NewExpense'));
    fireEvent.changeText(await screen.findByLabelText('Amount'), '73.21');
    fireEvent.press(screen.getByText('Camera'));
    await screen.findByText(/no access to the camera/);
    fireEvent.press(screen.getByText('Save expense'));
    await waitForRoute('Expenses');
    expect(await screen.findByText('₪73.21')).toBeOnTheScreen();
});
