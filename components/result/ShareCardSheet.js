import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Disclaimer } from './Disclaimer';
import { colors, spacing } from '../../constants/theme';
import { useViewSharing } from '../../hooks/useImageExport';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ScaleToFit } from '../ScaleToFit';

// Leaves room for the sheet's title, controls and button.
const MAX_CARD_HEIGHT_FRACTION = 0.55;

/**
 * Shows a card and shares a picture of it. The card holds `children`, the title, `details` and
 * the disclaimer; `controls` stand above it and are not shared.
 */
export function ShareCardSheet({
  heading,
  controls,
  title,
  subtitle,
  details,
  isLoaded = true,
  hasLoadFailed = false,
  onClose,
  children
}) {
  const { t } = useTranslation();
  const cardRef = useRef(null);
  const sharing = useViewSharing(cardRef);
  const maxCardHeight = useWindowDimensions().height * MAX_CARD_HEIGHT_FRACTION;

  const footer = (
    <>
      {hasLoadFailed && <Notice tone="error" message={t('share.loadFailed')} />}
      {sharing.isError && <Notice tone="error" message={t('share.failed')} />}
      <Button
        icon="share-2"
        label={t('share.submit')}
        isDisabled={hasLoadFailed}
        isLoading={sharing.isPending || (!isLoaded && !hasLoadFailed)}
        onPress={() => sharing.mutate(undefined, { onSuccess: onClose })}
      />
    </>
  );

  return (
    <BottomSheet title={heading} footer={footer} onClose={onClose}>
      {controls}
      <ScaleToFit maxHeight={maxCardHeight}>
        <View ref={cardRef} collapsable={false} style={styles.card}>
          {children}
          <View style={styles.caption}>
            <View style={styles.titleRow}>
              <View style={styles.titles}>
                <AppText variant="title">{title}</AppText>
                {subtitle && <AppText variant="caption">{subtitle}</AppText>}
              </View>
              <AppText variant="captionStrong" color="primary">
                {t('common.appName')}
              </AppText>
            </View>
            {details}
            <Disclaimer />
          </View>
        </View>
      </ScaleToFit>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface },
  caption: { gap: spacing.sm, padding: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  titles: { flex: 1 }
});
