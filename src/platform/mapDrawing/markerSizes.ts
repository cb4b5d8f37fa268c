/** The sides of the square marker images in points, including the transparent margin that makes the touch target. */
export const MARKER_SIZE = 44;
export const SELECTED_MARKER_SIZE = 64;
