/** Colors over and around photos, which are the same in both themes. */
export const photoPalette = {
  tileScrim: 'rgba(14, 21, 23, 0.62)',
  onTileScrim: '#FFFFFF',
  viewerBackground: '#000000',
  viewerBar: 'rgba(0, 0, 0, 0.82)',
};
