import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SAMPLE_ROOMS } from '../../constants/sampleRooms';
import { aspectRatios, spacing } from '../../constants/theme';
import { Badge } from '../Badge';
import { BottomSheet } from '../BottomSheet';
import { Card } from '../Card';
import { Picture } from '../Picture';

export function SampleRoomSheet({ onSelect, onClose }) {
  const { t } = useTranslation();

  return (
    <BottomSheet title={t('photo.sampleTitle')} onClose={onClose}>
      {SAMPLE_ROOMS.map(({ id, asset }) => (
        <Card key={id} isPadded={false} onPress={() => onSelect(asset)}>
          <Picture image={{ asset }} style={styles.picture} />
          <Badge tone="overlay" label={t(`photo.samples.${id}`)} style={styles.name} />
        </Card>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: aspectRatios.banner },
  name: { position: 'absolute', left: spacing.md, bottom: spacing.md }
});
