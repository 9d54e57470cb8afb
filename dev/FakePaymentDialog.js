import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { colors, spacing } from '../constants/theme';

const CHOICES = [
  { outcome: 'success', label: 'Pay', variant: 'primary' },
  { outcome: 'slow', label: 'Pay, verify slowly', variant: 'secondary' },
  { outcome: 'pending', label: 'Pay, approve later', variant: 'secondary' },
  { outcome: 'failure', label: 'Decline the card', variant: 'secondary' },
  { outcome: 'cancel', label: 'Cancel', variant: 'link' }
];

const usePaymentRequestStore = create(() => ({ request: null }));

/** Opens `FakePaymentDialog` and resolves to the outcome that the developer picks. */
export function askPaymentOutcome(packPrice) {
  return new Promise((resolve) => {
    usePaymentRequestStore.setState({ request: { packPrice, resolve } });
  });
}

/** Stand-in for the store's payment sheet. */
export function FakePaymentDialog() {
  const request = usePaymentRequestStore((state) => state.request);
  if (!request) return null;

  function closeDialog(outcome) {
    usePaymentRequestStore.setState({ request: null });
    request.resolve(outcome);
  }

  return (
    <Modal transparent statusBarTranslucent onRequestClose={() => closeDialog('cancel')}>
      <View style={styles.backdrop}>
        <Card>
          <AppText variant="title" role="heading">
            Test purchase, {request.packPrice.displayPrice}
          </AppText>
          <AppText color="textMuted">No money is charged. Choose what happens.</AppText>
          {CHOICES.map(({ outcome, ...buttonProps }) => (
            <Button key={outcome} onPress={() => closeDialog(outcome)} {...buttonProps} />
          ))}
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop
  }
});
