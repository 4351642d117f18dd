/** Cannot match inside a JSON string, where the closing quote would be escaped. */
const POINTS_START_PATTERN = /"points"\s*:\s*\[/;
/** Bounds the text that waits for the next chunk: a split `"points": [`, or one unfinished point. */
const MAX_PENDING_LENGTH = 4096;
/** Well within the stack of Hermes. */
const MAX_ARGUMENT_COUNT = 4096;

/** Holds one character for each byte. No byte of a multi-byte UTF-8 sequence equals an ASCII character. */
export type ByteString = string;

interface ManifestPiece {
  /** The next part of the text around the elements of `points`. */
  headerText: ByteString;
  /** The next whole elements of `points`, with the comma that separates them from earlier ones. */
  pointsText: ByteString;
}

interface ManifestSplitter {
  /** `bytes` may end anywhere. Throws when a point does not end. */
  splitChunk(bytes: Uint8Array): ManifestPiece;
  getPendingText(): ByteString;
}

/** Hermes has no TextDecoder, and the one that Expo installs loops over each byte in JavaScript. */
function convertToByteString(bytes: Uint8Array): ByteString {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT));
  }
  return text;
}

export function convertToBytes(text: ByteString): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** A point is a flat object, so inside `points` every `}` ends a point and the first `]` ends the array. */
export function createManifestSplitter(): ManifestSplitter {
  let section: 'beforePoints' | 'points' | 'afterPoints' = 'beforePoints';
  let pendingText = '';

  function takeText(length: number): ByteString {
    const text = pendingText.slice(0, length);
    pendingText = pendingText.slice(length);
    return text;
  }

  function takeLeadingText(): ByteString {
    const match = POINTS_START_PATTERN.exec(pendingText);
    if (!match) return takeText(Math.max(pendingText.length - MAX_PENDING_LENGTH, 0));
    section = 'points';
    return takeText(match.index + match[0].length);
  }

  function takePointsText(): ByteString {
    const endIndex = pendingText.indexOf(']');
    const text = takeText(endIndex >= 0 ? endIndex : pendingText.lastIndexOf('}') + 1);
    if (endIndex >= 0) section = 'afterPoints';
    else if (pendingText.length > MAX_PENDING_LENGTH) {
      throw new Error(`a point exceeds ${MAX_PENDING_LENGTH} bytes`);
    }
    return text.trim();
  }

  return {
    splitChunk(bytes) {
      pendingText += convertToByteString(bytes);
      const leadingText = section === 'beforePoints' ? takeLeadingText() : '';
      const pointsText = section === 'points' ? takePointsText() : '';
      const trailingText = section === 'afterPoints' ? takeText(pendingText.length) : '';
      return { headerText: leadingText + trailingText, pointsText };
    },
    getPendingText: () => pendingText,
  };
}
