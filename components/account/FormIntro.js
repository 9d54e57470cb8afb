import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';

export function FormIntro({ heading, message }) {
  return (
    <View style={styles.intro}>
      <AppText variant="display" role="heading">
        {heading}
      </AppText>
      {message && <AppText color="textMuted">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingTop: spacing.xs }
});
