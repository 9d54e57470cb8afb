import { useTranslation } from 'react-i18next';

import { ToolButton } from './ToolButton';
import { ToolRow } from './ToolRow';
import { NUDGE_DISTANCE } from '../../constants/editor';
import { findMainWindow } from '../../libs/editor/edits';
import { findFloorCenter, limitFloorPoint } from '../../libs/editor/shapes';

function getHintKey(mainWindow, center, placementQuery) {
  if (!mainWindow) return 'editor.floor.noWindowHint';
  if (center) return center[1] > 1 ? 'editor.floor.belowPhotoHint' : 'editor.floor.hint';
  return placementQuery.isFetching ? 'editor.floor.loadingHint' : 'editor.floor.unavailableHint';
}

export function FloorTools({ editor, placementQuery }) {
  const { t } = useTranslation();
  const { floorPoint } = editor.edits;
  const mainWindow = findMainWindow(editor.edits);
  const floorLine = placementQuery.data?.floorLine;
  const center = mainWindow && floorLine && findFloorCenter(floorLine, floorPoint);

  function nudgeLine(offset) {
    const [x, y] = center;
    editor.setFloorPoint(limitFloorPoint([x, y + offset], floorLine, mainWindow.corners));
  }

  return (
    <ToolRow hint={t(getHintKey(mainWindow, center, placementQuery))}>
      <ToolButton
        icon="arrow-up"
        label={t('editor.floor.raise')}
        isDisabled={!center}
        onPress={() => nudgeLine(-NUDGE_DISTANCE)}
      />
      <ToolButton
        icon="arrow-down"
        label={t('editor.floor.lower')}
        isDisabled={!center}
        onPress={() => nudgeLine(NUDGE_DISTANCE)}
      />
      <ToolButton
        icon="crosshair"
        label={t('editor.floor.automatic')}
        isDisabled={floorPoint === null}
        onPress={() => editor.setFloorPoint(null)}
      />
    </ToolRow>
  );
}
