import { emailSchema } from '@rafaga/domain';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { TextField } from '../../components/common/TextField.js';
import { BrandHeading } from '../../components/sign-in/BrandHeading.js';
import { LegalConsent } from '../../components/sign-in/LegalConsent.js';
import { SignInLayout } from '../../components/sign-in/SignInLayout.js';
import { useRequestCode } from '../../hooks/sign-in/useRequestCode.js';

export function EmailScreen({ navigation }) {
  const { t } = useTranslation('signIn');
  const [emailText, setEmailText] = useState('');
  const [validationIssue, setValidationIssue] = useState(null);
  const codeRequest = useRequestCode({
    onSuccess: (resendAt, email) => navigation.navigate('Code', { email, resendAt }),
  });

  function changeEmail(text) {
    setEmailText(text);
    setValidationIssue(null);
  }

  function submitEmail() {
    const { success, data: email, error } = emailSchema.safeParse(emailText);
    if (success) codeRequest.mutate(email);
    else setValidationIssue(error.issues[0].message);
  }

  return (
    <SignInLayout heading={<BrandHeading />}>
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon={Mail}
        value={emailText}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        error={validationIssue ? t(`errors.${validationIssue}`) : codeRequest.errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('email.submit')} isLoading={codeRequest.isPending} onPress={submitEmail} />
      <LegalConsent />
    </SignInLayout>
  );
}
