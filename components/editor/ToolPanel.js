import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrushTools } from './BrushTools';
import { FloorTools } from './FloorTools';
import { WindowTools } from './WindowTools';
import { TOOLS } from '../../constants/editor';
import { colors, spacing } from '../../constants/theme';
import { SegmentedControl } from '../SegmentedControl';

const CONTROLS_BY_TOOL = {
  windows: WindowTools,
  floor: FloorTools,
  furniture: BrushTools,
  curtains: BrushTools
};

/** The tool picker and the active tool's controls, above `children`. It scrolls under large text. */
export function ToolPanel({ editor, placementQuery, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const Controls = CONTROLS_BY_TOOL[editor.tool];

  return (
    <ScrollView
      alwaysBounceVertical={false}
      // The width sheet is a descendant, and its buttons must work with the keyboard open.
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <SegmentedControl
        label={t('editor.tool')}
        options={TOOLS.map((value) => ({ value, label: t(`editor.tools.${value}`) }))}
        value={editor.tool}
        onChange={editor.selectTool}
      />
      <Controls editor={editor} placementQuery={placementQuery} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md }
});
