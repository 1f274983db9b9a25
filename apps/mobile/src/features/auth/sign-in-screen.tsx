import { use, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { UserServicesContext, useServices } from '../../services-context';
import { Band } from '../../ui/band';
import { Button } from '../../ui/button';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Stack } from '../../ui/stack';
import { EmailField, PasswordField } from './auth-fields';
import { AuthSubmitButton } from './auth-submit-button';
import { GoogleSignInButton } from './google-sign-in-button';
import { useAuthRequest } from './use-auth-request';
import { WelcomePanel } from './welcome-panel';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { session, ports } = useServices();
  const expiredUser = use(UserServicesContext)?.user;
  const request = useAuthRequest();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
  });
  const signIn = handleSubmit((credentials) => request.send(() => session.signIn(credentials)));

  return (
    <ScrollScreen
      header={<Band />}
      footer={<AuthSubmitButton label="Sign in" request={request} onPress={signIn} />}
    >
      <WelcomePanel onBack={expiredUser && navigation.goBack} />
      <Stack isPadded>
        {ports.googleSignIn && <GoogleSignInButton googleSignIn={ports.googleSignIn} />}
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField control={control} name="password" onSubmitEditing={() => signIn()} />
      </Stack>
      <View style={styles.links}>
        <Button
          variant="plain"
          label="Create account"
          onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
        />
        <Button
          variant="plain"
          label="Forgot password?"
          onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: 4 },
});
