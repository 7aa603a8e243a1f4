import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { spacing } from '../theme/layout';
import { Banner } from './Banner';
import { Button } from './Button';
import { DiscardSheet } from './DiscardSheet';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Column } from './Stack';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  isSubmitting: boolean;
}

/** Asks before the screen closes. During a submission, closing waits for its outcome. */
function DiscardGuard({ hasUnsavedInput, isSubmitting }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isBlocking = hasUnsavedInput || isSubmitting;

  usePreventRemove(isBlocking, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  const resumeAction = useEffectEvent((action: NavigationAction) => {
    setBlockedAction(null);
    // If the submission has opened the next screen, the action would close that one.
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  });
  useEffect(() => {
    if (blockedAction && !isBlocking) {
      resumeAction(blockedAction);
    }
  }, [blockedAction, isBlocking]);

  return (
    <DiscardSheet
      blockedAction={hasUnsavedInput && !isSubmitting ? blockedAction : null}
      onClose={() => setBlockedAction(null)}
    />
  );
}

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** Receives the parsed values. A rejection is shown above the button, and the values stay. */
  onSubmit: (values: Output) => Promise<void>;
  /** False for forms whose input is not worth a question, such as sign-in. */
  confirmsDiscard?: boolean;
  /** Drawn below the submit button. */
  secondaryActions?: ReactNode;
  /** A function receives `submitForm`, for the keyboard's return key in the last field. */
  children: ReactNode | ((submitForm: () => void) => ReactNode);
}

/** A screen with fields and a submit button, which asks before typed text is thrown away. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSubmit,
  confirmsDiscard = true,
  secondaryActions,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });

  const validateAndSubmit = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  });

  function submitForm(): void {
    if (!isSubmitting) {
      void validateAndSubmit();
    }
  }

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <Column gap="lg">
        {typeof children === 'function' ? children(submitForm) : children}
        {errors.root && <Banner tone="error" message={errors.root.message} />}
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={submitForm}
          style={styles.submit}
        />
      </Column>
      {secondaryActions}
      <DiscardGuard
        hasUnsavedInput={confirmsDiscard && isDirty && !isSubmitSuccessful}
        isSubmitting={isSubmitting}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: spacing.sm } });
