import { createValidationError, DomainError } from '@marva/domain/errors';
import {
    MAX_RECEIPT_MEGABYTES,
    MAX_RECEIPT_MEGAPIXELS,
} from '@marva/domain/expenses/records';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { promisify } from 'node:util';
import sharp from 'sharp';

const FIELD_NAME = 'receipt';
const MAX_FILE_BYTES = MAX_RECEIPT_MEGABYTES * 1024 * 1024;
const MAX_STORED_SIDE_PIXELS = 4096;
/** The leading bytes of JPEG, PNG and WebP, in hex. No other format, such as SVG, reaches a decoder. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const parseMultipartBody = promisify(
    multer({
        limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 },
    }).single(FIELD_NAME),
);

function createReceiptError(code: string, requirement: string): DomainError {
    return createValidationError({
        path: FIELD_NAME,
        code,
        message: `${FIELD_NAME} must ${requirement}`,
    });
}

function refuseFormat(): never {
    throw createReceiptError(
        'not_an_image',
        'be an intact JPEG, PNG or WebP image',
    );
}

function refuseBody(): never {
    throw createReceiptError(
        'required',
        'be a file, and the only part of a multipart/form-data body',
    );
}

export async function readUploadedFile(
    request: Request,
    response: Response,
): Promise<Buffer> {
    // multer never settles for a request that was aborted before it started reading.
    if (request.destroyed) refuseBody();
    await parseMultipartBody(request, response).catch((error: unknown) => {
        if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
            throw new DomainError(
                413,
                'payload_too_large',
                `${FIELD_NAME} must be at most ${MAX_FILE_BYTES} bytes`,
            );
        refuseBody();
    });
    return request.file?.buffer ?? refuseBody();
}

/** Re-encodes `content` as an upright JPEG without metadata. */
export async function encodeReceiptImage(content: Buffer): Promise<Buffer> {
    if (!SIGNATURE_PATTERN.test(content.toString('hex', 0, 12))) refuseFormat();

    // The header is read without sharp's own limit, so that the refusal can name the size.
    const image = sharp(content, { limitInputPixels: false, failOn: 'error' });
    const { width, height } = await image.metadata().catch(refuseFormat);
    if (width * height > MAX_RECEIPT_MEGAPIXELS * 1_000_000)
        throw createReceiptError(
            'too_many_pixels',
            `have at most ${MAX_RECEIPT_MEGAPIXELS} megapixels, received ${width}x${height}`,
        );

    return image
        .autoOrient()
        .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, {
            fit: 'inside',
            withoutEnlargement: true,
        })
        .flatten({ background: 'white' })
        .jpeg({ quality: 85 })
        .toBuffer()
        .catch(refuseFormat);
}
