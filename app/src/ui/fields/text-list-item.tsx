import ArrowUp from '@lucide/icons/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Column, Panel, Row } from '../layout';
import { Text } from '../text';
import { useTheme } from '../theme/theme';
import { FieldError, type FieldProps } from './field';
import { WrappingTextBox } from './text-field';

interface TextListItemProps extends FieldProps<string> {
  /** The item's number in an ordered list. */
  position?: number;
  autoFocus: boolean;
  onMoveUp?: () => void;
  onRemove?: () => void;
}

export function TextListItem({ position, onMoveUp, onRemove, ...boxProps }: TextListItemProps) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { label, error } = boxProps;
  const textBox = (
    <>
      <WrappingTextBox {...boxProps} />
      <FieldError error={error} />
    </>
  );
  const removeButton = onRemove && (
    <Button
      size="small"
      variant="plain"
      label={t('common.remove')}
      spokenLabel={`${t('common.remove')}: ${label}`}
      onPress={onRemove}
    />
  );

  if (position === undefined) {
    return (
      <Row wrap gap={4} style={{ justifyContent: 'flex-end' }}>
        <Column gap={4} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 180 * textScale }}>
          {textBox}
        </Column>
        {removeButton}
      </Row>
    );
  }
  return (
    <Panel gap={0} style={[{ padding: 8 }, onRemove && { paddingBottom: 0 }]}>
      <Row>
        <Text
          aria-hidden
          centered
          variant="strong"
          color="primary"
          maxScale={1.5}
          style={{ minWidth: 24, flexShrink: 0 }}
        >
          {position}
        </Text>
        <Column gap={4} style={{ flex: 1 }}>
          {textBox}
        </Column>
      </Row>
      <Row wrap gap={0} style={{ justifyContent: 'flex-end' }}>
        {onMoveUp && (
          <Button
            size="small"
            variant="plain"
            icon={ArrowUp}
            label={t('common.moveUp')}
            spokenLabel={`${t('common.moveUp')}: ${label}`}
            onPress={onMoveUp}
          />
        )}
        {removeButton}
      </Row>
    </Panel>
  );
}
