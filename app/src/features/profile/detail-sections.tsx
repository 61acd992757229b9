import type { DetailSection } from '@steady/domain/profile/support-details';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { Text, type TextVariant } from '../../ui/text';
import { TextList } from '../../ui/text-list';

interface DetailSectionsProps {
  sections: DetailSection[];
  variant?: TextVariant;
}

export function DetailSections({ sections, variant }: DetailSectionsProps) {
  const { t } = useTranslation();
  return sections.map(({ field, lines }) => (
    <Column key={field} gap={4}>
      <Text variant="label" color="primary" headingLevel={3}>
        {t(`profile.fields.${field}`)}
      </Text>
      {lines.length > 1 ? (
        <TextList items={lines} variant={variant} />
      ) : (
        <Text variant={variant}>{lines[0]}</Text>
      )}
    </Column>
  ));
}
