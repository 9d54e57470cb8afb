import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Disclaimer } from './Disclaimer';
import { PicturePanes } from './PicturePanes';
import { colors, spacing } from '../../constants/theme';
import { useViewSharing } from '../../hooks/useImageExport';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { SegmentedControl } from '../SegmentedControl';

const LAYOUTS = ['beforeAndAfter', 'previewOnly'];

/** Shows the picture that will be shared: the images, their caption and the disclaimer. */
export function ShareSheet({ photo, imageKey, title, subtitle, onClose }) {
  const { t } = useTranslation();
  const cardRef = useRef(null);
  const sharing = useViewSharing(cardRef);
  const [layout, setLayout] = useState(LAYOUTS[0]);
  const [loadedKeys, setLoadedKeys] = useState([]);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const before = { image: photo, label: t('result.before') };
  const after = { image: { mediaKey: imageKey }, label: t('result.after') };
  const panes = layout === 'beforeAndAfter' ? [before, after] : [after];
  const isLoaded = panes.every(({ image }) => loadedKeys.includes(image.mediaKey));

  function selectLayout(value) {
    // The photo's pane mounts and loads again when it returns.
    if (value === 'previewOnly') setLoadedKeys(loadedKeys.filter((key) => key === imageKey));
    setLayout(value);
  }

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
    <BottomSheet title={t('share.title')} footer={footer} onClose={onClose}>
      <SegmentedControl
        label={t('share.layout')}
        options={LAYOUTS.map((value) => ({ value, label: t(`share.layouts.${value}`) }))}
        value={layout}
        onChange={selectLayout}
      />
      <View ref={cardRef} collapsable={false} style={styles.card}>
        <PicturePanes
          panes={panes}
          aspectRatio={photo.width / photo.height}
          isStacked={photo.width >= photo.height}
          onLoad={(mediaKey) => setLoadedKeys((keys) => [...keys, mediaKey])}
          onError={() => setHasLoadFailed(true)}
        />
        <View style={styles.caption}>
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <AppText variant="title">{title}</AppText>
              <AppText variant="caption">{subtitle}</AppText>
            </View>
            <AppText variant="captionStrong" color="primary">
              {t('common.appName')}
            </AppText>
          </View>
          <Disclaimer />
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface },
  caption: { gap: spacing.sm, padding: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  titles: { flex: 1 }
});
