function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.muted = true;
    video.preload = 'auto';
    // The first frame can be drawn only after a seek has completed.
    video.onloadedmetadata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`${uri} cannot be decoded`));
    video.src = uri;
  });
}

/** Null when the browser cannot tell. */
export async function readVideoDurationS(uri: string): Promise<number | null> {
  const video = await loadVideo(uri).catch(() => null);
  return video && Number.isFinite(video.duration) ? video.duration : null;
}

/** Returns a data URI. */
export async function drawFirstFrame(uri: string): Promise<string> {
  const video = await loadVideo(uri);
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
}
