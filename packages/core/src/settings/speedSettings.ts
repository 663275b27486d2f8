export const MIN_SPEED = 0.5;
export const MAX_SPEED = 3;

/** Factors of the normal speed, from `MIN_SPEED` to `MAX_SPEED`. */
export interface SpeedSettings {
  musicSpeed: number;
  /** Also applies to podcasts. */
  audiobookSpeed: number;
}

export const DEFAULT_SPEED_SETTINGS: SpeedSettings = { musicSpeed: 1, audiobookSpeed: 1 };
