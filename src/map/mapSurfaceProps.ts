export type MapSurfaceProps = object;
