export interface CastingService {
  /** Opens Android's screen cast settings. Rejects on iOS, and on phones that lack that page. */
  openCastSettings(): Promise<void>;
}
