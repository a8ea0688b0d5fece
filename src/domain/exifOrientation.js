const JPEG_START = 0xffd8;
const APP1_MARKER = 0xffe1;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const TIFF_HEADER_OFFSET = 10;
const ENTRY_BYTES = 12;

const IDENTITY_TRANSFORM = { degrees: 0, isMirrored: false };
const TRANSFORMS_BY_ORIENTATION = {
  2: { degrees: 0, isMirrored: true },
  3: { degrees: 180, isMirrored: false },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90, isMirrored: false },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270, isMirrored: false },
};

const readTiffOrientation = (view, tiffOffset) => {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const directoryOffset =
    tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);

  for (let index = 0; index < entryCount; index += 1) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return null;
};

const readJpegOrientation = view => {
  if (view.getUint16(0) !== JPEG_START) {
    return null;
  }

  let offset = 2;
  while (
    view.getUint16(offset) !== APP1_MARKER ||
    view.getUint32(offset + 4) !== EXIF_SIGNATURE
  ) {
    offset += 2 + view.getUint16(offset + 2);
  }
  return readTiffOrientation(view, offset + TIFF_HEADER_OFFSET);
};

/**
 * Returns the clockwise rotation, and the horizontal mirroring after it, that turn an image
 * upright. `bytes` is a Uint8Array with the start of the file.
 */
export const getUprightTransform = bytes => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    return (
      TRANSFORMS_BY_ORIENTATION[readJpegOrientation(view)] ?? IDENTITY_TRANSFORM
    );
  } catch (error) {
    // Reading past the end means that `bytes` holds no complete EXIF segment.
    if (error.name === 'RangeError') {
      return IDENTITY_TRANSFORM;
    }
    throw error;
  }
};
