import { AppText } from './AppText';

/** The line above a disabled button that says why it is disabled. */
export function FooterHint({ message }) {
  return (
    <AppText variant="label" color="textMuted" isCentered aria-live="polite">
      {message}
    </AppText>
  );
}
