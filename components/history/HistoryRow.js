import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwipeToDelete } from './SwipeToDelete';
import { sizes, spacing } from '../../constants/theme';
import { formatDayAndTime } from '../../libs/dates';
import { describeGeneration, joinDetails } from '../../libs/generation';
import { AppText } from '../AppText';
import { GenerationRow } from '../GenerationRow';
import { Icon } from '../Icon';

const STATUS_STYLES = {
  queued: { icon: 'clock', color: 'textMuted' },
  running: { icon: 'clock', color: 'textMuted' },
  succeeded: { icon: 'check-circle', color: 'success' },
  failed: { icon: 'alert-circle', color: 'warning' },
  refunded: { icon: 'rotate-ccw', color: 'warning' }
};

function StatusLine({ generation, isDeleting }) {
  const { t } = useTranslation();
  const { icon, color } = STATUS_STYLES[isDeleting ? 'running' : generation.status];

  return (
    <View style={styles.status}>
      <Icon name={icon} color={color} size={sizes.iconTiny} />
      <AppText variant="captionStrong" color={color} style={styles.statusText}>
        {t(isDeleting ? 'history.deleting' : `generation.status.${generation.status}`)}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {formatDayAndTime(generation.createdAt)}
      </AppText>
    </View>
  );
}

/** A generation with its kind, status and time. A swipe, long press or action calls `onDelete`. */
export function HistoryRow({ generation, isDeleting, onOpen, onDelete }) {
  const { t } = useTranslation();
  const [isSwiped, setIsSwiped] = useState(false);
  const { title, details } = describeGeneration(generation);
  const kind = t(`generation.kind.${generation.kind}`);

  return (
    <SwipeToDelete onDelete={onDelete} onSwipeChange={setIsSwiped}>
      <GenerationRow
        generation={generation}
        subtitle={joinDetails(title !== kind && kind, ...details.filter((text) => text !== kind))}
        badge={<StatusLine generation={generation} isDeleting={isDeleting} />}
        disabled={isDeleting || isSwiped}
        onPress={onOpen}
        onLongPress={isSwiped ? undefined : onDelete}
        accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
        onAccessibilityAction={onDelete}
      />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  status: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs
  },
  statusText: { marginRight: spacing.xxs }
});
