import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Converts the image at `uri`, which may be HEIC, to a temporary JPEG of the size that `getSize` returns. */
export async function encodeJpeg(
    uri: string,
    getSize: (
        width: number,
        height: number,
    ) => { width: number; height: number },
): Promise<string> {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const resized = await context
        .resize(getSize(original.width, original.height))
        .renderAsync();
    const file = await resized.saveAsync({
        format: SaveFormat.JPEG,
        compress: 0.8,
    });
    for (const nativeObject of [original, resized, context])
        nativeObject.release();
    return file.uri;
}
