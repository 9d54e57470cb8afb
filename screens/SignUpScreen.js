import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmailField, NewPasswordField } from '../components/account/CredentialFields';
import { FormIntro } from '../components/account/FormIntro';
import { FormScreen } from '../components/account/FormScreen';
import { RolePicker } from '../components/account/RolePicker';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { LEGAL_PAGES, UNSET_ROLE } from '../constants/account';
import { spacing } from '../constants/theme';
import { useAccountForm } from '../hooks/useAccountForm';
import { useSignUp } from '../hooks/useAuth';
import { signUpSchema } from '../libs/accountSchemas';
import { ROUTES } from '../navigation/routes';

export function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const form = useAccountForm({
    schema: signUpSchema,
    defaultValues: { email: route.params.email, password: '', role: UNSET_ROLE },
    onSubmit: async ({ email, password, role }) => {
      await signUp.mutateAsync({ email, password, role });
      navigation.navigate(ROUTES.verifyEmail, { email, password });
    }
  });
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  return (
    <FormScreen form={form} submitLabel={t('signUp.submit')}>
      <FormIntro heading={t('signUp.heading')} message={t('signUp.message')} />
      <EmailField form={form} nextName="password" />
      <NewPasswordField form={form} name="password" label={t('account.password')} />
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
      <View style={styles.consent}>
        <AppText variant="label" color="textMuted" isCentered>
          {t('signUp.consent')}
        </AppText>
        <View style={styles.links}>
          {LEGAL_PAGES.map((page) => (
            <Button
              key={page}
              variant="link"
              label={t(`legal.${page}`)}
              onPress={() => navigation.navigate(ROUTES.legal, { page })}
            />
          ))}
        </View>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  consent: { marginTop: 'auto', marginBottom: -spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xl }
});
