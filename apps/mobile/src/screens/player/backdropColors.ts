/** Translucent colors, which take their hue from the blurred cover behind them. */
export const BACKDROP_COLORS = {
  controlFill: '#ffffff1f',
  errorFill: '#ef444433',
  seekTrack: '#ffffff29',
  seekBuffered: '#ffffff24',
  inactiveDot: '#ffffff52',
};
