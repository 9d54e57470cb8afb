import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_FABRIC_COUNT } from '../../constants/limits';
import { aspectRatios, radii } from '../../constants/theme';
import { describeRepeat } from '../../libs/fabric';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { FooterHint } from '../FooterHint';
import { Picture } from '../Picture';

export function FabricDetailSheet({ fabric, isSelected, isSelectionFull, onToggle, onClose }) {
  const { t } = useTranslation();
  const isBlocked = isSelectionFull && !isSelected;
  const repeat = describeRepeat(fabric);

  function toggleAndClose() {
    onToggle(fabric);
    onClose();
  }

  const footer = (
    <>
      {isBlocked && <FooterHint message={t('fabric.limit', { count: MAX_FABRIC_COUNT })} />}
      <Button
        variant={isSelected ? 'secondary' : 'primary'}
        label={t(isSelected ? 'fabric.remove' : 'fabric.select')}
        isDisabled={isBlocked}
        onPress={toggleAndClose}
      />
    </>
  );

  return (
    <BottomSheet title={fabric.name} footer={footer} onClose={onClose}>
      <Picture
        image={{ path: fabric.largeSwatchUrl, placeholder: { path: fabric.swatchUrl } }}
        label={t('fabric.swatch', { name: fabric.name })}
        style={[styles.swatch, { backgroundColor: fabric.hex }]}
      />
      <AppText>
        {fabric.description} {t(`opacity.${fabric.opacity}.description`)}
      </AppText>
      <Card>
        <DetailRow label={t('fabric.light')} value={t(`opacity.${fabric.opacity}.label`)} />
        <DetailRow label={t('fabric.cloth')} value={t(`fiber.${fabric.fiber}`)} />
        <DetailRow label={t('fabric.pattern')} value={t(`pattern.${fabric.pattern}`)} />
        {repeat && <DetailRow label={t('fabric.repeat')} value={repeat} />}
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  swatch: { aspectRatio: aspectRatios.photo, borderRadius: radii.card }
});
