// MP4, MOV and 3GP files are trees of boxes. Each box starts with its size and a four-letter type.

export interface RandomAccessFile {
  sizeBytes: number;
  readBytes(offset: number, byteCount: number): Uint8Array;
  writeBytes(offset: number, bytes: Uint8Array): void;
}

interface Box {
  type: string;
  startOffset: number;
  contentOffset: number;
  endOffset: number;
}

const TYPE_OFFSET = 4;
const SHORT_HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
/** The size field's values for a box that runs to the end, and for one whose 64-bit size follows its type. */
const OPEN_ENDED_SIZE = 0;
const LONG_SIZE = 1;

const CONTAINER_TYPES = ['moov', 'trak'];
/** Android writes a location into `udta`, iOS into `meta`, and editors into XMP in `uuid`. Playback needs none. */
const METADATA_TYPES = ['udta', 'meta', 'uuid'];
const PADDING_TYPE = Uint8Array.from('free', (letter) => letter.charCodeAt(0));

/** Returns null unless a whole box starts at `startOffset` and ends by `limitOffset`. */
function readBox(file: RandomAccessFile, startOffset: number, limitOffset: number): Box | null {
  const availableBytes = limitOffset - startOffset;
  if (availableBytes < SHORT_HEADER_BYTES) return null;
  const header = new Uint8Array(LONG_HEADER_BYTES);
  header.set(file.readBytes(startOffset, Math.min(LONG_HEADER_BYTES, availableBytes)));
  const view = new DataView(header.buffer);

  const sizeField = view.getUint32(0);
  const headerBytes = sizeField === LONG_SIZE ? LONG_HEADER_BYTES : SHORT_HEADER_BYTES;
  let sizeBytes = sizeField;
  if (sizeField === OPEN_ENDED_SIZE) sizeBytes = availableBytes;
  if (sizeField === LONG_SIZE) sizeBytes = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
  if (sizeBytes < headerBytes || sizeBytes > availableBytes) return null;
  return {
    type: String.fromCharCode(...header.subarray(TYPE_OFFSET, SHORT_HEADER_BYTES)),
    startOffset,
    contentOffset: startOffset + headerBytes,
    endOffset: startOffset + sizeBytes,
  };
}

function eraseBoxes(file: RandomAccessFile, startOffset: number, limitOffset: number): void {
  for (
    let box = readBox(file, startOffset, limitOffset);
    box;
    box = readBox(file, box.endOffset, limitOffset)
  ) {
    if (CONTAINER_TYPES.includes(box.type)) eraseBoxes(file, box.contentOffset, box.endOffset);
    if (METADATA_TYPES.includes(box.type) && box.endOffset > box.contentOffset) {
      // The type changes last, so that a second attempt after a kill still finds the box.
      file.writeBytes(box.contentOffset, new Uint8Array(box.endOffset - box.contentOffset));
      file.writeBytes(box.startOffset + TYPE_OFFSET, PADDING_TYPE);
    }
  }
}

/**
 * Turns each metadata box into padding of the same size, so that no sample moves and nothing is re-encoded.
 * A file of another format stays unchanged.
 */
export function eraseVideoMetadata(file: RandomAccessFile): void {
  eraseBoxes(file, 0, file.sizeBytes);
}
