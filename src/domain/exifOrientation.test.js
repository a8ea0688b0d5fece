import { getUprightTransform } from './exifOrientation';

const JFIF_SEGMENT = 'ffe0 0010 4a46494600 0101 00 0001 0001 0000';
const UNCHANGED = { degrees: 0, isMirrored: false };

const parseHex = text =>
  Uint8Array.from(Buffer.from(text.replaceAll(' ', ''), 'hex'));

test('rotates a JPEG with big-endian orientation 6 by 90 degrees', () => {
  const bytes = parseHex(
    `ffd8 ${JFIF_SEGMENT} ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 00060000`,
  );

  expect(getUprightTransform(bytes)).toEqual({
    degrees: 90,
    isMirrored: false,
  });
});

test('finds little-endian orientation 7 after another tag', () => {
  const bytes = parseHex(
    'ffd8 ffe1 002e 457869660000 49492a0008000000 0200 0001 0300 01000000 00080000 1201 0300 01000000 07000000',
  );

  expect(getUprightTransform(bytes)).toEqual({
    degrees: 270,
    isMirrored: true,
  });
});

test.each([
  ['a JPEG without EXIF', `ffd8 ${JFIF_SEGMENT} ffd9`],
  ['a truncated EXIF segment', 'ffd8 ffe1 0022 457869660000 4d4d'],
  ['a PNG', '89504e470d0a1a0a'],
  ['an empty file', ''],
])('leaves %s unchanged', (_, hex) => {
  expect(getUprightTransform(parseHex(hex))).toEqual(UNCHANGED);
});
