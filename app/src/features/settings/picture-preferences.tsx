import { COMMUNICATION_STYLES, DAY_STRUCTURES } from '@steady/domain/entities/person';
import { useTranslation } from 'react-i18next';
import { PictureChoice } from './picture-choice';
import { usePreference } from './use-preference';

const PICTURES = {
  recipient: 'sun',
  caregiver: 'people-hugging',
  speak: 'speaking-head',
  type: 'mobile-phone',
  cards: 'thumbs-up',
  wholeDay: 'spiral-calendar',
  nowAndNext: 'hourglass-not-done',
  oneAtATime: 'round-pushpin',
} as const;

function usePictureOptions<Value extends keyof typeof PICTURES>(values: readonly Value[]) {
  const { t } = useTranslation();
  const describeOption = (value: keyof typeof PICTURES) => ({
    picture: PICTURES[value],
    title: t(`settings.options.${value}.title`),
    detail: t(`settings.options.${value}.detail`),
  });
  return values.map((value) => ({ value, ...describeOption(value) }));
}

export function RoleChoice() {
  const { t } = useTranslation();
  const options = usePictureOptions(['recipient', 'caregiver']);
  return <PictureChoice label={t('settings.role')} options={options} {...usePreference('role')} />;
}

export function CommunicationChoice() {
  const { t } = useTranslation();
  const options = usePictureOptions(COMMUNICATION_STYLES);
  return (
    <PictureChoice
      label={t('settings.commStyle')}
      options={options}
      {...usePreference('commStyle')}
    />
  );
}

export function DayStructureChoice() {
  const { t } = useTranslation();
  const options = usePictureOptions(DAY_STRUCTURES);
  return (
    <PictureChoice
      label={t('settings.dayStructure')}
      options={options}
      {...usePreference('dayStructure')}
    />
  );
}
