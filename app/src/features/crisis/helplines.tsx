import { COUNTRIES, type CrisisLine } from '@steady/domain/crisis/countries';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { PhoneRow } from './phone-row';
import { useEmergencySettings } from './use-emergency-settings';

const DIRECTORY_URL = 'https://findahelpline.com';
const SERVICES = ['ambulance', 'police', 'fire'] as const;

function describeLine(line: CrisisLine, t: TFunction): string {
  const number = line.callNumber ?? line.textNumber ?? '';
  if (line.menuOption) return t('crisis.lines.withOption', { number, option: line.menuOption });
  if (line.textKeyword) return t('crisis.lines.withKeyword', { number, keyword: line.textKeyword });
  return number;
}

export function Helplines() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { countryCode } = useEmergencySettings();
  const { preferences, isSimpleMode } = useViewer();
  const preferredChannel = preferences.commStyle === 'speak' ? 'callNumber' : 'textNumber';
  const country = countryCode && COUNTRIES[countryCode];
  const lines = [...(country?.crisisLines ?? [])].sort(
    (a, b) => Number(preferredChannel in b) - Number(preferredChannel in a),
  );

  return (
    <Section title={t('crisis.lines.title')}>
      <List>
        {lines.map((line) => (
          <PhoneRow
            key={line.name}
            name={line.name}
            detail={describeLine(line, t)}
            callNumber={line.callNumber}
            textNumber={line.textNumber}
            textBody={line.textKeyword ?? t('crisis.message.default')}
          />
        ))}
        {SERVICES.map((service) => {
          const number = country?.serviceNumbers?.[service];
          if (!number) return null;
          const name = t(`crisis.lines.${service}`);
          return <PhoneRow key={service} name={name} detail={number} callNumber={number} />;
        })}
        <ListRow
          title={t('crisis.lines.directory')}
          detail={t('crisis.lines.directoryHint')}
          onPress={() => links.openUrl(DIRECTORY_URL)}
        />
        {!isSimpleMode && (
          <ListRow
            title={t('crisis.country.title')}
            detail={t(countryCode ? `crisis.countries.${countryCode}` : 'crisis.country.notChosen')}
            onPress={() => router.push('/crisis/country')}
          />
        )}
      </List>
    </Section>
  );
}
