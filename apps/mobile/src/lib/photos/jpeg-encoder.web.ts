import type * as NativeEncoder from './jpeg-encoder';

/** Returns an object URL. expo-image-manipulator is not used here: it resizes in JavaScript and turns transparency black. */
export const encodeJpeg: typeof NativeEncoder.encodeJpeg = async (
    uri,
    getSize,
) => {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = getSize(bitmap.width, bitmap.height);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext(
        '2d',
    ) as OffscreenCanvasRenderingContext2D;
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return URL.createObjectURL(
        await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }),
    );
};
