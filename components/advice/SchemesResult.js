import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PrintedColorStrip } from './ColorStrip';
import { SchemeCard } from './SchemeCard';
import { spacing } from '../../constants/theme';
import { describeSource, listSchemeFabrics, listSwatches } from '../../libs/advice';
import { joinFabricNames } from '../../libs/generation';
import { AppText } from '../AppText';
import { Disclaimer } from '../result/Disclaimer';
import { ResultActions } from '../result/ResultActions';
import { ShareCardSheet } from '../result/ShareCardSheet';
import { Thumbnail } from '../Thumbnail';

function SchemesShareSheet({ generation, onClose }) {
  const { t } = useTranslation();

  const details = generation.schemes.map((scheme) => (
    <View key={scheme.name} style={styles.printedScheme}>
      <View>
        <AppText variant="labelStrong">{scheme.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {joinFabricNames(listSchemeFabrics(scheme, generation))}
        </AppText>
      </View>
      <PrintedColorStrip swatches={listSwatches(scheme)} />
    </View>
  ));

  return (
    <ShareCardSheet
      heading={t('schemes.shareTitle')}
      title={t('generation.kind.scheme')}
      subtitle={generation.projectName}
      details={details}
      onClose={onClose}
    />
  );
}

/** Succeeded color schemes. Pressing one calls `onSelectFabrics` with its fabrics. */
export function SchemesResult({ generation, onSelectFabrics, onRequestAdvice }) {
  const { t } = useTranslation();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);

  return (
    <>
      <View style={styles.introduction}>
        <Thumbnail image={{ mediaKey: generation.thumbnailKey }} label={t('photo.preview')} />
        <View style={styles.introductionText}>
          <AppText>{describeSource(generation.direction)}</AppText>
          <AppText variant="label" color="textMuted">
            {t('schemes.hint')}
          </AppText>
        </View>
      </View>
      {generation.schemes.map((scheme) => {
        const fabrics = listSchemeFabrics(scheme, generation);
        return (
          <SchemeCard
            key={scheme.name}
            scheme={scheme}
            fabrics={fabrics}
            onPress={() => onSelectFabrics(fabrics)}
          />
        );
      })}
      <ResultActions
        kind="scheme"
        onShare={() => setIsShareSheetOpen(true)}
        onRequestAdvice={onRequestAdvice}
      />
      <Disclaimer />
      {isShareSheetOpen && (
        <SchemesShareSheet generation={generation} onClose={() => setIsShareSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introductionText: { flex: 1, gap: spacing.xxs },
  printedScheme: { gap: spacing.xs }
});
