import fc from 'fast-check';

import { openMemoryFile } from '../../../dev/standIns/capture/memoryVideo';
import { eraseVideoMetadata } from '../../../src/lib/waypoints/videoMetadata';
import { buildBox, buildLocatedVideo, LOCATION_TAG } from '../../support/videoBoxes';

const SEED = { seed: 20270110 };
const PADDING = buildBox('free', Buffer.alloc(LOCATION_TAG.length));

function eraseMetadataInCopy(...parts: Uint8Array[]) {
  const content = Uint8Array.from(Buffer.concat(parts));
  eraseVideoMetadata(openMemoryFile(content));
  return Buffer.from(content);
}

describe.each(['udta', 'meta', 'uuid'])('a %s box becomes padding', (type) => {
  test.each([
    ['the file', (box: Buffer) => box],
    ['the movie', (box: Buffer) => buildBox('moov', buildBox('mvhd', 'header'), box)],
    ['a track', (box: Buffer) => buildBox('moov', buildBox('trak', box, buildBox('tkhd', 'rotation')))],
  ])('in %s', (_description, wrapBox) => {
    expect(eraseMetadataInCopy(wrapBox(buildBox(type, LOCATION_TAG)))).toEqual(wrapBox(PADDING));
  });
});

test('media data that looks like a metadata box stays', () => {
  const video = buildBox('mdat', buildBox('udta', LOCATION_TAG));
  expect(eraseMetadataInCopy(video)).toEqual(video);
});

test('metadata is found behind a box with a 64-bit size', () => {
  const mediaData = Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x16frames', 'latin1');
  expect(eraseMetadataInCopy(mediaData, buildBox('meta', LOCATION_TAG))).toEqual(
    Buffer.concat([mediaData, PADDING]),
  );
});

test('metadata is found in a movie box that runs to the end of the file', () => {
  const header = Buffer.from('\0\0\0\0moov', 'latin1');
  expect(eraseMetadataInCopy(header, buildBox('meta', LOCATION_TAG))).toEqual(
    Buffer.concat([header, PADDING]),
  );
});

test('a second attempt completes one that stopped after its first write', () => {
  const content = Uint8Array.from(buildLocatedVideo());
  const file = openMemoryFile(content);
  const writeBytes = jest.fn().mockImplementationOnce(file.writeBytes);
  eraseVideoMetadata({ ...file, writeBytes });
  expect(eraseMetadataInCopy(content)).toEqual(eraseMetadataInCopy(buildLocatedVideo()));
});

test('a file of another format stays unchanged', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => eraseMetadataInCopy(bytes).equals(bytes)),
    SEED,
  );
});

test('damage to the movie box leaves the size and the media data as they are', () => {
  const video = buildLocatedVideo();
  const movieOffset = video.indexOf('moov') - 4;
  fc.assert(
    fc.property(fc.integer({ min: movieOffset, max: video.length - 1 }), fc.nat(255), (offset, byte) => {
      const erased = eraseMetadataInCopy(Buffer.from(video).fill(byte, offset, offset + 1));
      expect([erased.length, erased.subarray(0, movieOffset)]).toEqual([
        video.length,
        video.subarray(0, movieOffset),
      ]);
    }),
    SEED,
  );
});
