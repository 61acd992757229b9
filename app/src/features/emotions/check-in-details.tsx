import type { CheckIn, CheckInInput } from '@steady/domain/emotions/check-in';
import { findTag } from '@steady/domain/tags';
import Clock from '@lucide/icons/icons/clock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/fields/chip';
import { DateField } from '../../ui/fields/date-field';
import { FieldFrame, type FieldProps } from '../../ui/fields/field';
import { TagsField } from '../../ui/fields/tags-field';
import { TextBox, TextField } from '../../ui/fields/text-field';
import { TimeField } from '../../ui/fields/time-field';
import { Column, Row } from '../../ui/layout';
import type { AppForm } from '../forms/use-app-form';
import type { KnownTags } from './use-known-tags';

const MAX_TRIGGER_SUGGESTIONS = 6;
const MAX_BEHAVIOR_SUGGESTIONS = 10;

function TriggerField({ suggestions, ...field }: FieldProps<string> & { suggestions: string[] }) {
  const { t } = useTranslation();
  const selectedTrigger = findTag(suggestions, field.value);
  return (
    <FieldFrame label={field.label} error={field.error}>
      <Column gap={8}>
        <Row wrap role="group" aria-label={t('emotions.checkIn.recentTriggers')}>
          {suggestions.map((trigger) => (
            <Chip
              key={trigger}
              role="checkbox"
              label={trigger}
              isSelected={trigger === selectedTrigger}
              onPress={() => field.onChange(trigger === selectedTrigger ? '' : trigger)}
            />
          ))}
        </Row>
        <TextBox {...field} placeholder={t('emotions.checkIn.otherTrigger')} />
      </Column>
    </FieldFrame>
  );
}

interface CheckInDetailsProps {
  form: AppForm<CheckInInput, CheckIn>;
  knownTags: KnownTags;
  onChangeTime: () => void;
}

export function CheckInDetails({ form, knownTags, onChangeTime }: CheckInDetailsProps) {
  const { t } = useTranslation();
  const { bindField, values } = form;
  return (
    <>
      <TriggerField
        label={t('emotions.checkIn.trigger')}
        suggestions={knownTags.triggers.slice(0, MAX_TRIGGER_SUGGESTIONS)}
        {...bindField('trigger')}
      />
      <TagsField
        label={t('emotions.checkIn.behaviors')}
        suggestions={knownTags.behaviors.slice(0, MAX_BEHAVIOR_SUGGESTIONS)}
        {...bindField('behaviors')}
      />
      <TextField multiline label={t('emotions.checkIn.note')} {...bindField('note')} />
      {values.localTime ? (
        <>
          <DateField label={t('emotions.checkIn.date')} {...bindField('localTime.date')} />
          <TimeField label={t('emotions.checkIn.time')} {...bindField('localTime.time')} />
        </>
      ) : (
        <Button icon={Clock} label={t('emotions.checkIn.changeTime')} onPress={onChangeTime} />
      )}
    </>
  );
}
