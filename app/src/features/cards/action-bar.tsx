import { useWindowDimensions } from 'react-native';
import { Button, type ButtonProps } from '../../ui/button';
import { Row } from '../../ui/layout';
import { MAX_PINNED_TEXT_SCALE, useTheme } from '../../ui/theme/theme';

const MIN_WIDTH_FOR_ICONS = 375;

export type BarAction = Pick<ButtonProps, 'label' | 'spokenLabel' | 'icon' | 'variant' | 'onPress'>;

/** Stays in view at any text size. A screen's own footer would move below hundreds of cards. */
export function ActionBar({ actions }: { actions: BarAction[] }) {
  const { textScale } = useTheme();
  const hasIconSpace = useWindowDimensions().width / textScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <Row wrap style={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12 }}>
      {actions.map(({ icon, ...action }) => (
        <Button
          key={action.label}
          grow={1}
          size="small"
          icon={hasIconSpace ? icon : undefined}
          maxTextScale={MAX_PINNED_TEXT_SCALE}
          {...action}
        />
      ))}
    </Row>
  );
}
