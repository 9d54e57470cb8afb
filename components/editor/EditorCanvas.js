import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { BrushCursor } from './BrushCursor';
import { FloorGuide } from './FloorGuide';
import { Magnifier } from './Magnifier';
import { PlacementLayer } from './PlacementLayer';
import { StrokeLayer } from './StrokeLayer';
import { WindowShape } from './WindowShape';
import { BRUSH_MODES_BY_TOOL, BRUSH_RADII } from '../../constants/editor';
import { colors, sizes, spacing } from '../../constants/theme';
import { useEditorGesture } from '../../hooks/useEditorGesture';
import { useZoomTransform } from '../../hooks/useZoomTransform';
import { findMainWindow } from '../../libs/editor/edits';
import { getCenter } from '../../libs/editor/shapes';
import { convertToViewport, fitPhoto, frameWindows } from '../../libs/editor/view';
import { IconButton } from '../IconButton';
import { Picture } from '../Picture';

function ViewButtons({ isZoomed, isMoving, onToggleZoom, onToggleMoving }) {
  const { t } = useTranslation();
  const buttonProps = { color: 'onPrimary', size: sizes.icon };

  return (
    <View style={styles.viewButtons}>
      {isZoomed && (
        <IconButton
          {...buttonProps}
          icon="move"
          label={t('editor.movePhoto')}
          role="switch"
          aria-checked={isMoving}
          onPress={onToggleMoving}
          style={isMoving ? styles.activeViewButton : styles.viewButton}
        />
      )}
      <IconButton
        {...buttonProps}
        icon={isZoomed ? 'zoom-out' : 'zoom-in'}
        label={t(isZoomed ? 'result.zoomOut' : 'result.zoomIn')}
        onPress={onToggleZoom}
        style={styles.viewButton}
      />
    </View>
  );
}

/** A window that is added may lie outside the zoomed view. */
function useZoomOutOnNewWindow(zoom, windowCount) {
  const previousCount = useRef(windowCount);
  const zoomOut = useEffectEvent(() => zoom.isZoomed && zoom.toggleZoom());

  useEffect(() => {
    if (windowCount > previousCount.current) zoomOut();
    previousCount.current = windowCount;
  }, [windowCount]);
}

function Viewport({ photo, editor, placement, viewport }) {
  const { t } = useTranslation();
  const { edits, initialCorners, tool, brush, selectedIndex } = editor;
  const { photoSize, content } = useMemo(
    () => fitPhoto(photo, initialCorners, viewport, spacing.lg),
    [photo, initialCorners, viewport]
  );
  const zoom = useZoomTransform(
    content,
    viewport,
    frameWindows(editor.framedWindows, { photoSize, content }, viewport)
  );
  useZoomOutOnNewWindow(zoom, edits.windows.length);
  const { transform } = zoom;
  const view = useMemo(
    () => ({ viewport, photoSize, transform }),
    [viewport, photoSize, transform]
  );

  // Choosing another tool or brush ends the mode in which one finger moves the photo.
  const activeTool = `${tool} ${brush.mode}`;
  const [suspendedTool, setSuspendedTool] = useState(null);
  const isMoving = zoom.isZoomed && suspendedTool === activeTool;

  const isPainting = tool in BRUSH_MODES_BY_TOOL;
  const floorLine = placement?.floorLine;
  const targets = {
    tool: isMoving ? null : tool,
    windows: edits.windows,
    selectedIndex,
    floorLine,
    floorPoint: edits.floorPoint,
    mainCorners: findMainWindow(edits)?.corners,
    brushRadius: BRUSH_RADII[brush.size]
  };
  const { drag, gesture } = useEditorGesture({ view, zoom, targets, onRelease: editor.applyDrag });

  function toggleZoom() {
    const focus = getCenter(editor.selectedWindow?.corners ?? [[0.5, 0.5]]);
    zoom.toggleZoomAt(...convertToViewport(focus, view));
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <View style={styles.stage}>
            <Animated.View style={[photoSize, zoom.zoomStyle]}>
              <Picture
                image={photo}
                label={t('photo.preview')}
                allowDownscaling={false}
                style={photoSize}
              />
              {placement && <PlacementLayer placement={placement} tool={tool} />}
              {isPainting && (
                <StrokeLayer
                  strokes={edits.strokes.slice(placement?.strokeCount ?? 0)}
                  mode={brush.mode}
                  drag={drag}
                  size={photoSize}
                />
              )}
            </Animated.View>
          </View>
          {tool === 'windows' &&
            edits.windows.map((_, index) => (
              <WindowShape key={index} editor={editor} index={index} view={view} drag={drag} />
            ))}
          {tool === 'floor' && floorLine && (
            <FloorGuide
              floorLine={floorLine}
              floorPoint={edits.floorPoint}
              view={view}
              drag={drag}
            />
          )}
          {isPainting && (
            <BrushCursor radius={targets.brushRadius} view={view} onPaint={editor.applyDrag} />
          )}
        </View>
      </GestureDetector>
      <ViewButtons
        isZoomed={zoom.isZoomed}
        onToggleZoom={toggleZoom}
        isMoving={isMoving}
        onToggleMoving={() => setSuspendedTool(isMoving ? null : activeTool)}
      />
      <Magnifier photo={photo} view={view} drag={drag} />
    </>
  );
}

/** The photo with the state of `useEditor` and the data of `usePlacement` drawn over it. */
export function EditorCanvas(viewportProps) {
  const [viewport, setViewport] = useState(null);

  function measureViewport({ nativeEvent: { layout } }) {
    if (layout.height > 0) setViewport({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="editor-canvas" onLayout={measureViewport} style={styles.canvas}>
      {viewport && <Viewport viewport={viewport} {...viewportProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, minHeight: '35%', overflow: 'hidden', backgroundColor: colors.viewer },
  viewport: { flex: 1, overflow: 'hidden' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  viewButtons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm
  },
  viewButton: { backgroundColor: colors.scrim },
  activeViewButton: { backgroundColor: colors.primary }
});
