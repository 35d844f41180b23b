import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { encodeJpeg } from './jpeg-encoder';

export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
    /** `uri` names a temporary JPEG. */
    | { status: 'picked'; uri: string }
    | { status: 'cancelled' | 'denied' | 'unreadable' };

/** Keeps small print legible at about a megabyte. */
const MAX_PIXEL_COUNT = 5_000_000;

/** The library opens in the system's picker, which needs no permission. */
export async function pickPhoto(
    source: PhotoSource,
    onEncodingStart?: () => void,
): Promise<PhotoResult> {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
        return { status: 'denied' };
    const launchPicker =
        source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    try {
        const asset = (await launchPicker({ mediaTypes: ['images'] }))
            .assets?.[0];
        if (!asset) return { status: 'cancelled' };
        onEncodingStart?.();
        const uri = await encodeJpeg(asset.uri, (width, height) => {
            const scale = Math.min(
                1,
                Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
            );
            return {
                width: Math.ceil(width * scale),
                height: Math.ceil(height * scale),
            };
        });
        return { status: 'picked', uri };
    } catch {
        return { status: 'unreadable' };
    }
}
