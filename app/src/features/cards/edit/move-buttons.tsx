import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';

interface MoveButtonsProps {
  itemName: string;
  index: number;
  itemCount: number;
  onMove: (toIndex: number) => Promise<void>;
}

export function MoveButtons({ itemName, index, itemCount, onMove }: MoveButtonsProps) {
  const { t } = useTranslation();
  const moves = [
    { label: t('common.moveUp'), toIndex: Math.max(index - 1, 0) },
    { label: t('common.moveDown'), toIndex: Math.min(index + 1, itemCount - 1) },
    { label: t('cards.reorder.putFirst'), toIndex: 0 },
  ];
  return (
    <Row wrap>
      {moves.map(({ label, toIndex }) => (
        <Button
          key={label}
          grow={1}
          size="small"
          label={label}
          spokenLabel={`${label}: ${itemName}`}
          disabled={toIndex === index}
          onPress={() => onMove(toIndex)}
        />
      ))}
    </Row>
  );
}
