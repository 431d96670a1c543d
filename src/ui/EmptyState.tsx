import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../theme";
import { Card } from "./Card";
import { IconBadge } from "./Icon";
import type { IconType } from "./icons";
import { Stack } from "./Layout";
import { Heading, Hint } from "./Text";

interface EmptyStateProps {
  icon: IconType;
  title: string;
  text: string;
}

export function EmptyState({ icon, title, text, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <Card>
      <Stack style={styles.content}>
        <IconBadge icon={icon} size={36} />
        <Heading centered>{title}</Heading>
        <Hint centered>{text}</Hint>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", paddingVertical: SPACE.section },
});
