import { AppError } from './errors';
import { MAX_PHOTO_BYTES, MAX_UPLOAD_SIDE_PX, MIN_PHOTO_SIDE_PX } from '../constants/limits';

/** Covers the `ftyp` box of a HEIC file with its list of compatible brands. */
export const PHOTO_HEADER_LENGTH = 64;

const JPEG_SIGNATURE = /^\xff\xd8\xff/;
const PNG_SIGNATURE = /^\x89PNG\r\n/;
const HEIC_SIGNATURE = /^[^]{4}ftyp(?:[^]{4})*?(?:hei[cxms]|hev[cx])/;

// File names and MIME types are often wrong, so the format is read from the content.
function isSupportedFormat(header) {
  const text = String.fromCharCode(...header);
  return [JPEG_SIGNATURE, PNG_SIGNATURE, HEIC_SIGNATURE].some((signature) => signature.test(text));
}

/** Throws an `AppError` for the first rule that the photo breaks. */
export function validatePhoto({ header, byteCount, width, height }) {
  const shortSide = Math.min(width, height);
  const downscaledShortSide = (shortSide * MAX_UPLOAD_SIDE_PX) / Math.max(width, height);

  if (!isSupportedFormat(header)) throw new AppError('photo_format_unsupported');
  if (byteCount > MAX_PHOTO_BYTES) throw new AppError('photo_too_large');
  // The picker reports a side of 0 or less for a file that it cannot decode.
  if (shortSide <= 0) throw new AppError('photo_unreadable');
  if (shortSide < MIN_PHOTO_SIDE_PX) throw new AppError('photo_too_small');
  if (downscaledShortSide < MIN_PHOTO_SIDE_PX) throw new AppError('photo_too_wide');
}
