import type { Accent } from "../theme";
import { Icon, IconBadge } from "./Icon";
import { ForwardIcon, type IconType } from "./icons";
import { Row, Stack } from "./Layout";
import { Hint, Text } from "./Text";
import { Touchable } from "./Touchable";

interface IconRowProps {
  icon: IconType;
  accent?: Accent;
  title: string;
  text: string;
  onPress?(): void;
}

/** A line of a grouped card: an icon, a title and its explanation. */
export function IconRow({ icon, accent, title, text, onPress }: IconRowProps) {
  const row = (
    <Row top={!onPress}>
      <IconBadge icon={icon} color={accent} />
      <Stack gap="hair" fill>
        <Text variant="strong">{title}</Text>
        <Hint>{text}</Hint>
      </Stack>
      {onPress && <Icon icon={ForwardIcon} color="faint" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}
