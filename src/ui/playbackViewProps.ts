export type VideoSurfaceProps = object;
export type CastButtonProps = object;
