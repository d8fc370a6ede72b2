import { useNavigation, usePreventRemove } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackNavigation } from '../../../navigation/types';
import {
  APPLICATION_STEPS,
  type ApplicationStep,
} from '../../../stores/draftStore';
import {
  IconButton,
  Notice,
  ProgressBar,
  Screen,
  SpacedRow,
  Stack,
  Text,
} from '../../ui';
import { useDraft } from '../hooks/useDraft';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

interface StepScreenProps {
  step: ApplicationStep;
  footer: ReactNode;
  /** Keeps the borrower on this step, as while photos are being sent. */
  isLocked?: boolean;
  children: ReactNode;
}

export function StepScreen({
  step,
  footer,
  isLocked,
  children,
}: StepScreenProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { hasSaveFailed, updateDraft } = useDraft();
  const stepIndex = APPLICATION_STEPS.indexOf(step);
  const previousStep = APPLICATION_STEPS[stepIndex - 1];
  const progressLabel =
    step === 'review'
      ? t('apply.lastStep')
      : t('apply.progress', {
          number: stepIndex + 1,
          count: APPLICATION_STEPS.length - 1,
        });

  // Back, by button, gesture or Android's key, goes to the previous step.
  usePreventRemove(previousStep !== undefined, ({ data: { action } }) => {
    if (!BACK_ACTIONS.includes(action.type)) {
      navigation.dispatch(action);
    } else if (!isLocked) {
      updateDraft({ step: previousStep });
    }
  });

  return (
    <Screen
      title={t('apply.title')}
      headerAction={
        !isLocked && (
          <IconButton
            icon={X}
            label={t('apply.exit')}
            onPress={navigation.popToTop}
          />
        )
      }
      footer={footer}
    >
      <Stack gap="sm">
        <SpacedRow>
          <Text role="heading" variant="title">
            {t(`apply.step.${step}`)}
          </Text>
          <Text variant="small" color="muted">
            {progressLabel}
          </Text>
        </SpacedRow>
        <ProgressBar
          label={progressLabel}
          percent={(100 * (stepIndex + 1)) / APPLICATION_STEPS.length}
        />
      </Stack>
      {hasSaveFailed && (
        <Notice tone="warning" message={t('apply.saveFailed')} />
      )}
      {children}
    </Screen>
  );
}
