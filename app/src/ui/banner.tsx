import { Button } from './button';
import { Icon, type IconGlyph } from './icon';
import { Row, type PanelTone } from './layout';
import { Text } from './text';
import { MAX_PINNED_TEXT_SCALE, useTheme } from './theme/theme';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  text: string;
  icon?: IconGlyph;
  tone?: PanelTone;
  actions?: { label: string; onPress: () => unknown }[];
}

/** A strip above every screen. */
export function Banner({ text, icon, tone = 'notice', actions = [] }: BannerProps) {
  const { colors, isLargeText } = useTheme();
  useAnnouncement(text);
  return (
    <Row
      wrap
      style={{
        backgroundColor: colors[tone],
        paddingHorizontal: 16,
        paddingVertical: 4,
        justifyContent: 'flex-end',
      }}
    >
      {icon && !isLargeText && <Icon glyph={icon} size={18} />}
      <Text
        role="status"
        variant="label"
        color="foreground"
        maxScale={MAX_PINNED_TEXT_SCALE}
        style={{ flexGrow: 1, flexBasis: 130 }}
      >
        {text}
      </Text>
      {actions.map((action) => (
        <Button key={action.label} size="small" maxTextScale={MAX_PINNED_TEXT_SCALE} {...action} />
      ))}
    </Row>
  );
}
