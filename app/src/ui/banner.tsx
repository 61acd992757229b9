import { Button } from './button';
import { Icon, type IconGlyph } from './icon';
import { Row, type PanelTone } from './layout';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { useAnnouncement } from './use-announcement';

/** A banner does not scroll, so it must leave room for the screen below it. */
const MAX_TEXT_SCALE = 1.25;

interface BannerProps {
  text: string;
  icon?: IconGlyph;
  tone?: PanelTone;
  actions?: { label: string; onPress: () => unknown }[];
}

/** A strip above every screen. */
export function Banner({ text, icon, tone = 'notice', actions = [] }: BannerProps) {
  const backgroundColor = useTheme().colors[tone];
  useAnnouncement(text);
  return (
    <Row
      wrap
      style={{
        backgroundColor,
        paddingHorizontal: 16,
        paddingVertical: 4,
        justifyContent: 'flex-end',
      }}
    >
      {icon && <Icon glyph={icon} size={18} />}
      <Text
        role="status"
        variant="label"
        color="ink"
        maxScale={MAX_TEXT_SCALE}
        style={{ flexGrow: 1, flexBasis: 130 }}
      >
        {text}
      </Text>
      {actions.map((action) => (
        <Button key={action.label} size="small" maxTextScale={MAX_TEXT_SCALE} {...action} />
      ))}
    </Row>
  );
}
