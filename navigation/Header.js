import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { OfflineBanner } from '../components/OfflineBanner';
import { colors, COMPACT_FONT_SCALE, sizes, spacing } from '../constants/theme';

export const STACK_SCREEN_OPTIONS = { header: (props) => <Header {...props} /> };

/** Reads the screen options `title`, `headerLeft` and `headerRight`. */
function Header({ back, navigation, options }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  const leftItem = back ? (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      color="onPrimary"
      onPress={() => navigation.goBack()}
    />
  ) : (
    options.headerLeft?.()
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {leftItem}
        <AppText
          variant="title"
          color="onPrimary"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {options.title}
        </AppText>
        {options.headerRight?.()}
      </View>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.primary },
  bar: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs
  },
  title: { flex: 1, paddingHorizontal: spacing.md }
});
