import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwatchDot } from './SwatchDot';
import { MAX_FABRIC_COUNT } from '../../constants/limits';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Touchable } from '../Touchable';

export function SelectionBar({ fabrics, onShowDetails, onContinue }) {
  const { t } = useTranslation();
  const isEmpty = fabrics.length === 0;

  return (
    <View style={styles.bar}>
      {fabrics.map((fabric) => (
        <Touchable
          key={fabric.id}
          aria-label={t('fabric.showSelected', { name: fabric.name })}
          onPress={() => onShowDetails(fabric)}
          style={styles.dot}
        >
          <SwatchDot fabric={fabric} />
        </Touchable>
      ))}
      <AppText variant="label" color="textMuted" aria-live="polite" style={styles.count}>
        {t(isEmpty ? 'fabric.required' : 'fabric.selectedCount', {
          number: fabrics.length,
          total: MAX_FABRIC_COUNT
        })}
      </AppText>
      <Button
        label={t('common.continue')}
        isDisabled={isEmpty}
        onPress={onContinue}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  dot: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  count: { flex: 1, marginRight: spacing.xs },
  button: { minWidth: '36%' }
});
