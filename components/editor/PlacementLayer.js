import { BRUSH_COLORS } from '../../constants/editor';
import { MaskOverlay } from '../project/MaskOverlay';
import { OldCurtains } from '../project/OldCurtains';
import { Silhouette } from '../project/Silhouette';

// The window's frame and the floor must show through while the user aims at them.
const SILHOUETTE_OPACITY_BY_TOOL = { windows: 0.4, floor: 0.55, furniture: 0.75 };
const FOREGROUND_OPACITY = 0.45;

/** The masks of `placement` that help with `tool`. */
export function PlacementLayer({ placement, tool }) {
  if (tool === 'curtains') return <OldCurtains placement={placement} />;

  return (
    <>
      {tool === 'furniture' && (
        <MaskOverlay
          uri={placement.foreground}
          color={BRUSH_COLORS.keep}
          opacity={FOREGROUND_OPACITY}
        />
      )}
      <Silhouette
        placement={placement}
        hasContour={tool === 'furniture'}
        opacity={SILHOUETTE_OPACITY_BY_TOOL[tool]}
      />
    </>
  );
}
