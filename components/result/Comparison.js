import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PicturePanes } from './PicturePanes';
import { SwipeComparison } from './SwipeComparison';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { usePhotoSize } from '../../hooks/usePhotoSize';
import { getCropAspectRatio, getCropPosition, getDividerFraction } from '../../libs/framing';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { SegmentedControl } from '../SegmentedControl';

const MAX_HEIGHT_FRACTION = 0.52;
const VIEWS = ['swipe', 'sideBySide'];

/** Half the screen's width is little, so each pane is cropped to the windows. */
function SideBySide({ photo, windowCorners, maxHeight, ...paneProps }) {
  const paneWidth = useWindowDimensions().width / 2;
  const aspectRatio = getCropAspectRatio(photo, windowCorners, paneWidth / maxHeight);

  return (
    <PicturePanes
      aspectRatio={aspectRatio}
      contentPosition={getCropPosition(photo, windowCorners, aspectRatio)}
      {...paneProps}
    />
  );
}

/** Compares `left` and `right`, each `{ image, label }`, by swiping or side by side. */
export function Comparison({ photo, windowCorners, left, right, onExpand }) {
  const { t } = useTranslation();
  const [view, setView] = useState(VIEWS[0]);
  const size = usePhotoSize(photo, { heightFraction: MAX_HEIGHT_FRACTION });
  const [failedPairKey, setFailedPairKey] = useState(null);
  const pairKey = `${left.image.mediaKey} ${right.image.mediaKey}`;
  const handleError = () => setFailedPairKey(pairKey);

  function renderPictures() {
    if (failedPairKey === pairKey) {
      return (
        <EmptyState
          icon="image"
          message={t('result.imageFailed')}
          action={{ label: t('common.tryAgain'), onPress: () => setFailedPairKey(null) }}
        />
      );
    }
    if (view === 'swipe') {
      return (
        <SwipeComparison
          left={left}
          right={right}
          size={size}
          initialFraction={getDividerFraction(windowCorners)}
          onError={handleError}
        />
      );
    }
    return (
      <SideBySide
        panes={[left, right]}
        photo={photo}
        windowCorners={windowCorners}
        maxHeight={size.height}
        onError={handleError}
      />
    );
  }

  return (
    <View style={styles.comparison}>
      <View style={[styles.stage, { minHeight: size.height }]}>{renderPictures()}</View>
      <View style={styles.controls}>
        <View style={styles.views}>
          <SegmentedControl
            label={t('result.view')}
            options={VIEWS.map((value) => ({ value, label: t(`result.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
        <IconButton
          icon="maximize-2"
          label={t('result.fullScreen')}
          size={sizes.icon}
          onPress={onExpand}
          style={styles.expand}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.md },
  stage: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
  controls: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  views: { flex: 1 },
  expand: {
    width: sizes.touchTarget + spacing.xs,
    height: 'auto',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted
  }
});
