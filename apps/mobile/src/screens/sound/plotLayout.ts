import { MAX_BAND_GAIN_DB } from '@linnet/core/playback';

export const HEIGHT_PER_DB = 5.5;
/** Leaves room for half of a dragged thumb at both limits. */
export const PLOT_INSET = 14;
export const PLOT_HEIGHT = 2 * (MAX_BAND_GAIN_DB * HEIGHT_PER_DB + PLOT_INSET);
/** Of the gains above the plot, and of the frequencies below it. */
export const LABEL_HEIGHT = 18;

export function getPlotY(gainDb: number): number {
  return PLOT_HEIGHT / 2 - gainDb * HEIGHT_PER_DB;
}
