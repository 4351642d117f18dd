import type { MediaPlayer } from '../services/mediaPlayer';

/** Fills its parent with the uncropped picture of `player`. It is transparent until the first frame. */
export interface VideoSurfaceProps {
  player: MediaPlayer;
}

/** The system's AirPlay route picker. It exists on iOS only. */
export interface CastButtonProps {
  label: string;
  color: string;
  /** The color while a route is connected. */
  activeColor: string;
  size: number;
}
