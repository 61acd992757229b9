import type { StepDraft } from '@steady/domain/routines/routine-draft';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FieldProps } from '../../../ui/fields/field';
import { NumberField } from '../../../ui/fields/number-field';
import { TextField } from '../../../ui/fields/text-field';
import { TimeField } from '../../../ui/fields/time-field';
import { ToggleField } from '../../../ui/fields/toggle-field';
import { Column, Row } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme/theme';
import { PictureField } from '../../pictures/picture-field';

type BoundFields = {
  [Name in Exclude<keyof StepDraft, 'id'>]: Omit<FieldProps<StepDraft[Name]>, 'label'>;
};

interface ActivityFieldsProps extends BoundFields {
  autoFocus?: boolean;
  hasTime?: boolean;
  hasEssential?: boolean;
  timeHint?: string;
}

/** The fields of a routine's step or a one-off task. */
export function ActivityFields({
  autoFocus,
  hasTime = true,
  hasEssential = true,
  timeHint,
  ...fields
}: ActivityFieldsProps) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  return (
    <>
      <TextField label={t('routines.editor.stepTitle')} autoFocus={autoFocus} {...fields.title} />
      <Row wrap gap={12} style={{ alignItems: 'flex-start' }}>
        {hasTime && (
          <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: 240 * textScale }}>
            <TimeField label={t('routines.editor.time')} hint={timeHint} {...fields.time} />
          </View>
        )}
        <View style={{ flexGrow: 1, flexBasis: 70 * textScale }}>
          <NumberField label={t('routines.editor.duration')} {...fields.durationMin} />
        </View>
      </Row>
      <PictureField label={t('routines.editor.picture')} {...fields.picture} />
      <Column gap={0}>
        {hasTime && !!fields.time.value && (
          <ToggleField label={t('routines.editor.reminder')} {...fields.reminder} />
        )}
        {hasEssential && (
          <ToggleField
            label={t('routines.essential')}
            hint={t('routines.editor.essentialHint')}
            {...fields.essential}
          />
        )}
      </Column>
    </>
  );
}
