import { useTranslation } from 'react-i18next';
import { ToggleField } from '../../ui/fields/toggle-field';
import { Section } from '../../ui/layout';
import { List } from '../../ui/list';

interface SectionsFieldProps<Value> {
  options: { value: Value; label: string; hint?: string }[];
  value: readonly Value[];
  /** Gets the ticked values in the order of `options`. */
  onChange: (value: Value[]) => void;
}

export function SectionsField<Value>({ options, value, onChange }: SectionsFieldProps<Value>) {
  const { t } = useTranslation();
  const setIncluded = (changed: Value, isIncluded: boolean) =>
    onChange(
      options
        .map((option) => option.value)
        .filter((item) => (item === changed ? isIncluded : value.includes(item))),
    );

  return (
    <Section title={t('printing.include')}>
      <List>
        {options.map((option) => (
          <ToggleField
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            hint={option.hint}
            value={value.includes(option.value)}
            onChange={(isIncluded) => setIncluded(option.value, isIncluded)}
          />
        ))}
      </List>
    </Section>
  );
}
