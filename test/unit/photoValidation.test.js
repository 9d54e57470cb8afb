import { MAX_PHOTO_BYTES } from '../../constants/limits';
import { validatePhoto } from '../../libs/photoValidation';

const toBytes = (text) => Buffer.from(text, 'latin1');
const JPEG_HEADER = toBytes('\xff\xd8\xff\xe1');
const VALID_PHOTO = { header: JPEG_HEADER, byteCount: 1000, width: 800, height: 600 };

test.each([
  ['a JPEG', {}],
  ['a PNG', { header: toBytes('\x89PNG\r\n\x1a\n') }],
  ['a HEIC', { header: toBytes('\0\0\0\x18ftypheic\0\0\0\0mif1heic') }],
  ['a HEIC with the major brand mif1', { header: toBytes('\0\0\0\x18ftypmif1\0\0\0\0mif1heix') }],
  ['exactly 15 MB', { byteCount: MAX_PHOTO_BYTES }],
  ['a short side of exactly 512 px', { width: 512, height: 900 }],
  ['a panorama of exactly 4:1', { width: 8192, height: 2048 }]
])('accepts %s', (_, overrides) => {
  expect(() => validatePhoto({ ...VALID_PHOTO, ...overrides })).not.toThrow();
});

test.each([
  ['a WebP', { header: toBytes('RIFF\0\0\0\0WEBP') }, 'photo_format_unsupported'],
  ['an AVIF', { header: toBytes('\0\0\0\x18ftypavif\0\0\0\0mif1') }, 'photo_format_unsupported'],
  ['an empty file', { header: toBytes(''), byteCount: 0 }, 'photo_format_unsupported'],
  ['one byte over 15 MB', { byteCount: MAX_PHOTO_BYTES + 1 }, 'photo_too_large'],
  ['a JPEG that does not decode', { width: 0, height: 0 }, 'photo_unreadable'],
  ['a short side of 511 px', { width: 4000, height: 511 }, 'photo_too_small'],
  [
    'a panorama that is under 512 px once downscaled',
    { width: 9000, height: 2000 },
    'photo_too_wide'
  ]
])('rejects %s', (_, overrides, code) => {
  expect(() => validatePhoto({ ...VALID_PHOTO, ...overrides })).toThrow(
    expect.objectContaining({ code })
  );
});
