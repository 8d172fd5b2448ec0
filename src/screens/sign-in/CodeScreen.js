import { SIGN_IN_CODE } from '@rafaga/domain';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Text } from '../../components/common/Text.js';
import { CodeField } from '../../components/sign-in/CodeField.js';
import { ResendButton } from '../../components/sign-in/ResendButton.js';
import { SignInLayout } from '../../components/sign-in/SignInLayout.js';
import { SPACING } from '../../constants/layout.js';
import { useOnlineMutation } from '../../hooks/common/useOnlineMutation.js';
import { useServices } from '../../hooks/common/useServices.js';
import { useRequestCode } from '../../hooks/sign-in/useRequestCode.js';
import { showToast } from '../../store/toastStore.js';

export function CodeScreen({ navigation, route }) {
  const { email, resendAt } = route.params;
  const { t } = useTranslation('signIn');
  const { api } = useServices();
  const [code, setCode] = useState('');

  const signIn = useOnlineMutation({
    mutationFn: (enteredCode) => api.session.signInWithCode(email, enteredCode),
    namespace: 'signIn',
    showsErrorInline: true,
    onError(error) {
      if (error.reason.startsWith('code-')) setCode('');
    },
  });

  const codeRequest = useRequestCode({
    onSuccess(newResendAt) {
      navigation.setParams({ resendAt: newResendAt });
      setCode('');
      showToast({ message: t('code.resent') });
    },
  });

  function submitCode(enteredCode) {
    codeRequest.reset();
    signIn.mutate(enteredCode);
  }

  function changeCode(newCode) {
    if (signIn.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE.length) submitCode(newCode);
    else signIn.reset();
  }

  function resendCode() {
    signIn.reset();
    codeRequest.mutate(email);
  }

  const heading = (
    <View style={styles.heading}>
      <Text role="heading" variant="title" color="white">
        {t('code.title')}
      </Text>
      <Text color="onBrandSecondary">
        {t('code.sentTo')}{' '}
        <Text variant="bodyStrong" color="white">
          {email}
        </Text>
        . {t('code.spamHint')}
      </Text>
    </View>
  );

  return (
    <SignInLayout
      heading={heading}
      topAction={
        <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={navigation.goBack} />
      }
    >
      <CodeField
        code={code}
        onChange={changeCode}
        error={signIn.errorMessage ?? codeRequest.errorMessage}
      />
      <Button
        label={t('code.submit')}
        disabled={code.length < SIGN_IN_CODE.length}
        isLoading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendButton
        key={resendAt}
        resendAt={resendAt}
        isSending={codeRequest.isPending}
        onPress={resendCode}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm, paddingHorizontal: SPACING.sm } });
