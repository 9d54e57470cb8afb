import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToolButton } from './ToolButton';
import { ToolRow } from './ToolRow';
import { WidthSheet } from './WidthSheet';
import { MAX_WINDOW_COUNT } from '../../constants/editor';
import { showToast } from '../../libs/toast';
import { Icon } from '../Icon';

function getHintKey({ edits, selectedWindow }) {
  if (!selectedWindow) return 'editor.windows.emptyHint';
  if (!selectedWindow.isEnabled) return 'editor.windows.offHint';
  return edits.windows.length > 1 ? 'editor.windows.severalHint' : 'editor.windows.hint';
}

export function WindowTools({ editor }) {
  const { t } = useTranslation();
  const [isWidthSheetOpen, setIsWidthSheetOpen] = useState(false);
  const { edits, selectedWindow } = editor;
  const isSwitchedOff = selectedWindow?.isEnabled === false;

  function addWindow() {
    if (edits.windows.length < MAX_WINDOW_COUNT) editor.addWindow();
    else showToast(t('editor.windows.limit', { count: MAX_WINDOW_COUNT }));
  }

  return (
    <ToolRow hint={t(getHintKey(editor))}>
      <ToolButton
        icon="plus-square"
        label={t('editor.windows.add')}
        aria-label={t('editor.windows.addLabel')}
        onPress={addWindow}
      />
      <ToolButton
        label={t('editor.width.action')}
        isDisabled={!selectedWindow || isSwitchedOff}
        onPress={() => setIsWidthSheetOpen(true)}
      >
        <View style={styles.widthIcon}>
          <Icon name="maximize-2" />
        </View>
      </ToolButton>
      <ToolButton
        icon={isSwitchedOff ? 'eye' : 'eye-off'}
        label={t(isSwitchedOff ? 'editor.windows.switchOn' : 'editor.windows.switchOff')}
        isDisabled={!selectedWindow}
        onPress={editor.toggleWindow}
      />
      <ToolButton
        icon="trash-2"
        label={t('editor.windows.remove')}
        isDisabled={!selectedWindow}
        onPress={editor.removeWindow}
      />
      {isWidthSheetOpen && (
        <WidthSheet
          width={selectedWindow.width}
          preferredUnit={edits.windows.find(({ width }) => width)?.width.unit}
          onChange={editor.setWidth}
          onClose={() => setIsWidthSheetOpen(false)}
        />
      )}
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  widthIcon: { transform: [{ rotate: '45deg' }] }
});
