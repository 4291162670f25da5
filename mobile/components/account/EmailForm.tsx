import { emailRule, MIN_PASSWORD_LENGTH, passwordRule } from '@social-plans/core';
import type { SessionAnswer } from '@social-plans/core/contract';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import { Inline } from '@/components/ui/Inline';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/theme';
import { useCall } from '@/hooks/useCall';
import { useForm } from '@/hooks/useForm';
import { isPassing, type Failure } from '@/services/http';

interface Props {
  startsOnCreate: boolean;
  onSession(answer: SessionAnswer): Promise<void>;
}

export function EmailForm({ startsOnCreate, onSession }: Props): ReactNode {
  const [create, setCreate] = useState(startsOnCreate);
  const [revealed, setRevealed] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const form = useForm({ email: emailRule, password: passwordRule });
  const { call, busy } = useCall();
  const passwordInput = useRef<TextInput>(null);
  const action = create ? 'Create account' : 'Sign in';

  async function submit(): Promise<void> {
    const values = busy ? null : form.check();
    if (!values) return;
    setFailure(null);
    const outcome = await call('POST /auth/email', { body: { ...values, create } });
    if (outcome.ok) await onSession(outcome.value);
    else if (!form.refuse(outcome.failure)) setFailure(outcome.failure);
  }

  function switchMode(): void {
    setCreate(!create);
    setFailure(null);
    form.field('email').onChangeText(form.values.email);
  }

  return (
    <View style={styles.form}>
      <Txt role="heading" aria-level={2} variant="title" tone="onNight">
        {create ? 'Create your account' : 'Welcome back'}
      </Txt>
      <Field
        onDark
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.field('email')}
      />
      <View>
        <Field
          onDark
          ref={passwordInput}
          label="Password"
          hint={create ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
          secureTextEntry={!revealed}
          autoComplete={create ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
          {...form.field('password')}
        />
        <Tap style={styles.reveal} onPress={() => setRevealed(!revealed)}>
          <Txt variant="chip" tone="mutedOnInk">
            {revealed ? 'Hide what I type' : 'Show what I type'}
          </Txt>
        </Tap>
      </View>
      <ErrorText onDark>{failure?.message}</ErrorText>
      <Button
        kind="light"
        label={failure && isPassing(failure) ? 'Try again' : action}
        busy={busy}
        onPress={submit}
      />
      <Inline wraps style={styles.other}>
        <Txt tone="mutedOnInk">{create ? 'Have an account?' : 'New here?'}</Txt>
        <Tap style={styles.link} onPress={switchMode}>
          <Txt variant="row" tone="onNight">
            {create ? 'Sign in' : 'Create account'}
          </Txt>
        </Tap>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.gap },
  reveal: { alignSelf: 'flex-end', justifyContent: 'center' },
  other: { justifyContent: 'center' },
  link: { justifyContent: 'center' },
});
