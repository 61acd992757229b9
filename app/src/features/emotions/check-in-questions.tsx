import type { CheckIn, CheckInInput } from '@steady/domain/emotions/check-in';
import { BODY_SIGNALS, EMOTION_ANSWERS, type BodySignal } from '@steady/domain/entities/emotions';
import { useTranslation } from 'react-i18next';
import { FieldFrame, type FieldProps } from '../../ui/fields/field';
import type { AppForm } from '../forms/use-app-form';
import { BODY_SIGNAL_PICTURES, EMOTION_PICTURES } from './emotion-pictures';
import { IntensityField } from './intensity-field';
import { PictureChoices } from './picture-choices';

function BodySignalsField({ value, onChange, ...frame }: FieldProps<BodySignal[]>) {
  const { t } = useTranslation();
  const toggleSignal = (signal: BodySignal) =>
    onChange(
      value.includes(signal) ? value.filter((other) => other !== signal) : [...value, signal],
    );
  return (
    <FieldFrame {...frame}>
      <PictureChoices
        role="checkbox"
        label={frame.label}
        options={BODY_SIGNALS.map((signal) => ({
          value: signal,
          label: t(`emotions.bodySignals.${signal}`),
          picture: BODY_SIGNAL_PICTURES[signal],
          isSelected: value.includes(signal),
        }))}
        onPress={toggleSignal}
      />
    </FieldFrame>
  );
}

/** The emotion, then its intensity, or the body and senses check after "Not sure". */
export function CheckInQuestions({ form }: { form: AppForm<CheckInInput, CheckIn> }) {
  const { t } = useTranslation();
  const emotionField = form.bindField('emotion');
  return (
    <>
      <FieldFrame label={t('emotions.checkIn.emotion')} error={emotionField.error}>
        <PictureChoices
          role="radio"
          label={t('emotions.checkIn.emotion')}
          options={EMOTION_ANSWERS.map((emotion) => ({
            value: emotion,
            label: t(`emotions.names.${emotion}`),
            picture: EMOTION_PICTURES[emotion],
            isSelected: emotion === emotionField.value,
          }))}
          onPress={emotionField.onChange}
        />
      </FieldFrame>
      {emotionField.value === 'notSure' ? (
        <BodySignalsField
          label={t('emotions.checkIn.bodyCheck')}
          hint={t('emotions.checkIn.bodyCheckHint')}
          {...form.bindField('bodySignals')}
        />
      ) : (
        <IntensityField label={t('emotions.checkIn.intensity')} {...form.bindField('intensity')} />
      )}
    </>
  );
}
