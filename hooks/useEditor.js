import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useUndoHistory } from './useUndoHistory';
import { BRUSH_MODES_BY_TOOL } from '../constants/editor';
import {
  addStroke,
  addWindow,
  changeWindow,
  createDetectedEdits,
  createSavedEdits,
  removeWindow,
  toggleWindow
} from '../libs/editor/edits';
import { showToast } from '../libs/toast';

/**
 * `initialCorners` are those that the editor starts with or can return to. `framedWindows` are
 * the corners of the windows to zoom to: none if the user may need to look elsewhere in the photo.
 */
function readProject(project) {
  const savedEdits = createSavedEdits(project);
  const detectedEdits = createDetectedEdits(project);
  const windows = [...savedEdits.windows, ...detectedEdits.windows];
  return {
    savedEdits,
    detectedEdits,
    initialCorners: windows.flatMap(({ corners }) => corners),
    framedWindows: project.isConfidenceLow ? [] : project.windows.map(({ corners }) => corners)
  };
}

/** The unsaved edits of `project`, the active tool and selection, and the actions on them. */
export function useEditor(project) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [{ savedEdits, detectedEdits, initialCorners, framedWindows }] = useState(() =>
    readProject(project)
  );
  const { value: edits, canUndo, record, undo } = useUndoHistory(savedEdits);
  const [tool, setTool] = useState('windows');
  const [brush, setBrush] = useState({ mode: undefined, size: 'medium' });
  const [requestedIndex, selectWindow] = useState(0);
  const selectedIndex = Math.max(0, Math.min(requestedIndex, edits.windows.length - 1));

  const restoreDetection = useCallback(() => record(detectedEdits), [detectedEdits, record]);

  function selectTool(nextTool) {
    setTool(nextTool);
    setBrush({ ...brush, mode: BRUSH_MODES_BY_TOOL[nextTool]?.[0] });
  }

  function paintStroke(radius, points) {
    const paintedEdits = addStroke(edits, { mode: brush.mode, radius, points });
    if (paintedEdits) {
      record(paintedEdits);
    } else {
      haptics.signalWarning();
      showToast(t('editor.strokeLimit'));
    }
  }

  function setCorners(windowIndex, corners) {
    selectWindow(windowIndex);
    record(changeWindow(edits, windowIndex, { corners }));
  }

  function setFloorPoint(floorPoint) {
    record({ ...edits, floorPoint });
  }

  function applyDrag(drag) {
    if (drag.kind === 'outline') setCorners(drag.windowIndex, drag.corners);
    if (drag.kind === 'floor') setFloorPoint(drag.focus);
    if (drag.kind === 'stroke') paintStroke(drag.radius, drag.points);
  }

  function addSelectedWindow() {
    selectWindow(edits.windows.length);
    record(addWindow(edits));
  }

  return {
    edits,
    initialCorners,
    framedWindows,
    tool,
    brush,
    selectedIndex,
    selectedWindow: edits.windows[selectedIndex],
    canUndo,
    undo,
    selectTool,
    selectWindow,
    setCorners,
    setFloorPoint,
    applyDrag,
    changeBrush: (changes) => setBrush({ ...brush, ...changes }),
    addWindow: addSelectedWindow,
    removeWindow: () => record(removeWindow(edits, selectedIndex)),
    toggleWindow: () => record(toggleWindow(edits, selectedIndex)),
    setWidth: (width) => record(changeWindow(edits, selectedIndex, { width })),
    restoreDetection
  };
}
