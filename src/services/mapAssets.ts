export interface MapAssets {
  /** Returns a local address of the bundled coastline archive. */
  getCoastlineUri(): Promise<string>;
  /** Returns the bundled place list: a header row, then name, lat and lon separated by tabs. */
  readPlaceList(): Promise<string>;
}
