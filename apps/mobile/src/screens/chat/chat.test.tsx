import { renderSignedInApp, waitForRoute } from '../../testing/render-app';

import { formatAccountCode } from '@marva/domain/chat/account-code';
import { deriveId } from '@marva/domain/ids';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openPath } from '../../navigation/actions';
import { requireSession } from '../../stores/session-store';

test('without a store, the purchase sheet says that buying is unavailable and shows the account code', async () => {
    await renderSignedInApp('caregiver');
    openPath('/chat');
    await waitForRoute('ChatPurchase');
    expect(await screen.findByText('Buying isn’t available')).toBeTruthy();
    expect(
        screen.getByText(formatAccountCode(requireSession().user.id)),
    ).toBeTruthy();
    expect(screen.queryByText('Buy one conversation')).toBeNull();
});

test('a thread dials 101 and keeps a message that is too long in its multiline field', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderSignedInApp('family');
    openPath(`/chat/${deriveId('demo-chat', 'legal')}`);
    await screen.findByText(/lasting power of attorney/);
    fireEvent.press(screen.getByText('Call 101'));
    expect(openUrl).toHaveBeenCalledWith('tel:101');

    const longText = 'x'.repeat(4001);
    fireEvent.changeText(
        screen.getByPlaceholderText('Write a message'),
        longText,
    );
    fireEvent.press(screen.getByLabelText('Send'));
    expect(
        await screen.findByText('Use at most 4,000 characters.'),
    ).toBeTruthy();
    expect(screen.getByDisplayValue(longText).props.multiline).toBe(true);
});
