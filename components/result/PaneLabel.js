import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { splitDetails } from '../../libs/generation';
import { Badge } from '../Badge';

/** Names a picture in its bottom corner on `side`, 'left' or 'right', with one detail a line. */
export function PaneLabel({ label, side = 'left' }) {
  return (
    <Badge
      tone="overlay"
      label={splitDetails(label).join('\n')}
      style={[styles.label, { [side]: spacing.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', bottom: spacing.sm, maxWidth: '90%' }
});
