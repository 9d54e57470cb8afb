// The limits repeat those of the API's `SceneEdits`.
export const MAX_WINDOW_COUNT = 8;
export const MIN_COORDINATE = -0.5;
export const MAX_COORDINATE = 1.5;
export const MIN_CORNER_AREA = 0.0004;
export const MAX_STROKE_COUNT = 300;
export const MAX_STROKE_POINT_COUNT = 8000;
export const MIN_STROKE_RADIUS = 0.001;
export const MAX_STROKE_RADIUS = 0.1;
export const WIDTH_RANGES = { in: { min: 8, max: 400 }, cm: { min: 20, max: 1000 } };

export const TOOLS = ['windows', 'floor', 'furniture', 'curtains'];

/** The modes of each tool that paints. The first is the default. */
export const BRUSH_MODES_BY_TOOL = { furniture: ['keep', 'cover'], curtains: ['remove', 'leave'] };

/** In points on the screen, so the brush gets finer as the photo is zoomed. */
export const BRUSH_RADII = { small: 5, medium: 11, large: 20 };

/** The theme color of each brush mode. Covered areas take the silhouette's color. */
export const BRUSH_COLORS = {
  keep: 'keptInFront',
  cover: 'primary',
  remove: 'removedCurtain',
  leave: 'border'
};

/** The distance that one press or accessibility action moves a point, as a fraction of the photo. */
export const NUDGE_DISTANCE = 0.01;
