import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { renderSignedInApp } from '../../testing/render-app';

test('a tap dials the contact, and a device that cannot call shows the number', async () => {
    const openUrl = jest
        .spyOn(Linking, 'openURL')
        .mockRejectedValue(new Error('no handler for tel:'));
    await renderSignedInApp('caregiver');
    await act(async () => openScreen('Profile'));
    fireEvent.press(await screen.findByText('Dr. Amir Katz'));
    expect(openUrl).toHaveBeenCalledWith('tel:040000117');
    expect(
        await screen.findByText(/The number is 04-000-0117/),
    ).toBeOnTheScreen();
});
