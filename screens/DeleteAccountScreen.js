import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormIntro } from '../components/account/FormIntro';
import { FormScreen } from '../components/account/FormScreen';
import { IconList } from '../components/IconList';
import { TextField } from '../components/TextField';
import { DELETION_KEYWORD } from '../constants/account';
import { useAccountDeletion } from '../hooks/useAuth';
import { useMe } from '../hooks/useMe';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const deletion = useAccountDeletion(me?.id);
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = confirmation.trim() === DELETION_KEYWORD;

  const consequences = [
    { icon: 'image', text: t('deleteAccount.content') },
    me?.quotaBalance > 0 && {
      icon: 'zap',
      text: t('deleteAccount.credits', { count: me.quotaBalance })
    },
    { icon: 'file-text', text: t('deleteAccount.payments') }
  ].filter(Boolean);

  return (
    <FormScreen
      form={{
        submit: () => deletion.mutate(),
        isSubmitting: deletion.isPending,
        error: deletion.error
      }}
      submitLabel={t('deleteAccount.submit')}
      variant="danger"
      blockedReason={isConfirmed ? null : t('deleteAccount.blocked', { keyword: DELETION_KEYWORD })}
    >
      <FormIntro heading={t('deleteAccount.heading')} message={t('deleteAccount.message')} />
      <IconList items={consequences} />
      <TextField
        label={t('deleteAccount.label', { keyword: DELETION_KEYWORD })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
