import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { pickPhoto } from './photo-picker';

jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));

const PICKER_RESULT = {
    canceled: false,
    assets: [{ uri: 'file:///cache/photo.heic' }],
};

function mockImage(size) {
    const context = {
        release: jest.fn(),
        resize: jest.fn(() => context),
        renderAsync: async () => ({
            ...size,
            release: jest.fn(),
            saveAsync: async ({ format }) => ({
                uri: `file:///cache/photo.${format}`,
            }),
        }),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return context;
}

beforeEach(() => jest.resetAllMocks());

test('a 48-megapixel HEIC photo becomes a 5-megapixel JPEG', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
        granted: true,
    });
    ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
    const context = mockImage({ width: 6000, height: 8000 });
    expect(await pickPhoto('camera')).toEqual({
        status: 'picked',
        uri: 'file:///cache/photo.jpeg',
    });
    expect(context.resize).toHaveBeenCalledWith({ width: 1937, height: 2582 });
});

test('a denied permission closes only the camera, and a small photo is not enlarged', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
        granted: false,
    });
    expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

    ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
    const context = mockImage({ width: 300, height: 500 });
    expect((await pickPhoto('library')).status).toBe('picked');
    expect(context.resize).toHaveBeenCalledWith({ width: 300, height: 500 });
});

test('cancelling and a failure of the picker are results, not exceptions', async () => {
    ImagePicker.launchImageLibraryAsync
        .mockResolvedValueOnce({ canceled: true, assets: null })
        .mockRejectedValueOnce(new Error('failed to read the image'));
    expect(await pickPhoto('library')).toEqual({ status: 'cancelled' });
    expect(await pickPhoto('library')).toEqual({ status: 'unreadable' });
});
