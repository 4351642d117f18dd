// The pictures and clips are procedurally rendered. The memo is speech synthesized with Flite.
import { Asset } from 'expo-asset';

import coveThumbnail from './cove-thumbnail.jpg';
import cove from './cove.jpg';
import dawnClipThumbnail from './dawn-clip-thumbnail.jpg';
import dawnClip from './dawn-clip.mp4';
import dawnThumbnail from './dawn-thumbnail.jpg';
import dawn from './dawn.jpg';
import headlandThumbnail from './headland-thumbnail.jpg';
import headland from './headland.jpg';
import longClip from './long-clip.mp4';
import sunsetThumbnail from './sunset-thumbnail.jpg';
import sunset from './sunset.jpg';
import voiceMemo from './voice-memo.m4a';
import wakeClipThumbnail from './wake-clip-thumbnail.jpg';
import wakeClip from './wake-clip.mp4';
import wakeThumbnail from './wake-thumbnail.jpg';
import wake from './wake.jpg';

/** `asset` and `thumbnailAsset` are asset module ids. */
export interface SamplePhoto {
  title: string;
  asset: number;
  thumbnailAsset: number;
}

export interface SampleVideo extends SamplePhoto {
  durationS: number;
}

export const SAMPLE_PHOTOS = {
  headland: { title: 'Lighthouse', asset: headland, thumbnailAsset: headlandThumbnail },
  wake: { title: 'Wake', asset: wake, thumbnailAsset: wakeThumbnail },
  sunset: { title: 'Sunset', asset: sunset, thumbnailAsset: sunsetThumbnail },
  cove: { title: 'Cove', asset: cove, thumbnailAsset: coveThumbnail },
  dawn: { title: 'Dawn', asset: dawn, thumbnailAsset: dawnThumbnail },
} satisfies Record<string, SamplePhoto>;

export const SAMPLE_VIDEOS = {
  wakeClip: { title: 'Wake clip', asset: wakeClip, thumbnailAsset: wakeClipThumbnail, durationS: 6 },
  dawnClip: { title: 'Dawn clip', asset: dawnClip, thumbnailAsset: dawnClipThumbnail, durationS: 5 },
  /** Longer than a video note may be. */
  longClip: { title: 'Long clip', asset: longClip, thumbnailAsset: coveThumbnail, durationS: 65 },
} satisfies Record<string, SampleVideo>;

export const SAMPLE_VOICE_MEMO = {
  asset: voiceMemo,
  durationS: 7.686,
  waveform: [
    0, 0, 0, 0, 0.36, 0.73, 0.79, 0.78, 0.93, 1, 0.56, 0.15, 0.06, 0.21, 0.78, 0.42, 0.56, 0.58, 0.58, 0.29,
    0.09, 0.54, 0.23, 0.61, 0.2, 0.39, 0.63, 0.76, 0.37, 0.01, 0.02, 0.44, 0.72, 0.41, 0.53, 0.58, 0.41, 0.56,
    0.5, 0.64, 0.66, 0.27, 0.53, 0.06, 0.54, 0.65, 0.43, 0.01, 0.64, 0.81, 0.61, 0.28, 0.54, 0.44, 0.5, 0.43,
    0.47, 0.38, 0.38, 0.36, 0, 0, 0, 0,
  ],
};

export function getSampleUri(asset: number): string {
  return Asset.fromModule(asset).uri;
}

export async function readSampleBytes(asset: number): Promise<Uint8Array<ArrayBuffer>> {
  const uri = getSampleUri(asset);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`sample ${uri} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
