export const LOCATION_TAG = '-33.8500+151.2600/';

/** An MP4 box. A string is Latin-1 content. */
export function buildBox(type: string, ...contents: (Buffer | string)[]): Buffer {
  const content = Buffer.concat(
    contents.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)),
  );
  const header = Buffer.from(`size${type}`, 'latin1');
  header.writeUInt32BE(header.length + content.length);
  return Buffer.concat([header, content]);
}

/** The outline of a clip from an Android camera. */
export function buildLocatedVideo(): Buffer {
  return Buffer.concat([
    buildBox('ftyp', 'mp42'),
    buildBox('mdat', 'frames'),
    buildBox('moov', buildBox('udta', buildBox('©xyz', LOCATION_TAG))),
  ]);
}
