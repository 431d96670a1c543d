import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { useSpoken } from "../hooks/useSpoken";
import { RADIUS, SPACE, tint } from "../theme";
import { Icon } from "./Icon";
import { CheckIcon, InfoIcon, WarningIcon } from "./icons";
import { Row, Stack } from "./Layout";
import { Text } from "./Text";

const ICONS = { info: InfoIcon, good: CheckIcon, caution: WarningIcon };

interface NoticeProps {
  tone?: keyof typeof ICONS;
  title?: string;
  text?: string;
  /** Reports what has just happened, so screen readers say it at once. */
  live?: boolean;
}

export function Notice({
  tone = "info",
  title,
  text,
  live,
  children,
}: PropsWithChildren<NoticeProps>) {
  useSpoken(live ? (title ?? text) : null);
  return (
    <Stack style={[styles.notice, { backgroundColor: tint(tone) }]}>
      <Row gap="small" top>
        <Icon icon={ICONS[tone]} color={tone} />
        <Stack gap="hair" fill role={live ? "alert" : undefined}>
          {title !== undefined && <Text variant="label">{title}</Text>}
          {text !== undefined && <Text variant="small">{text}</Text>}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.gap, borderRadius: RADIUS.field },
});
