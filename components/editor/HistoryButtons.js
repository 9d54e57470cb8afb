import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

/** The header's Reset and Undo. Reset asks nothing, because it can be undone. */
export function HistoryButtons({ canUndo, onUndo, onReset }) {
  const { t } = useTranslation();

  return (
    <>
      <Touchable aria-label={t('editor.resetLabel')} onPress={onReset} style={styles.reset}>
        <AppText variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('editor.reset')}
        </AppText>
      </Touchable>
      <IconButton
        icon="corner-up-left"
        label={t('editor.undo')}
        color="onPrimary"
        disabled={!canUndo}
        onPress={onUndo}
        style={!canUndo && styles.disabled}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reset: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 }
});
