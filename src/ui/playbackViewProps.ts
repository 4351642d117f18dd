import type { MediaPlayer } from '../services/mediaPlayer';

/** Fills its parent with the picture of `player`, uncropped and without controls. */
export interface VideoSurfaceProps {
  player: MediaPlayer;
  onFirstFrame: () => void;
}

/** The system's AirPlay route picker. It exists on iOS only. */
export interface CastButtonProps {
  label: string;
  color: string;
  /** The color while a route is connected. */
  activeColor: string;
  size: number;
}
