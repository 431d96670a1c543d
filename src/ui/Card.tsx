import type { PropsWithChildren } from "react";
import type { ViewStyle } from "react-native";
import { themedStyles } from "../hooks/themedStyles";
import { RADIUS, SPACE, type Palette } from "../theme";
import { Icon } from "./Icon";
import { ForwardIcon } from "./icons";
import { Row, Stack } from "./Layout";
import { Heading } from "./Text";
import { Touchable } from "./Touchable";

export const cardSurface = (colors: Palette): ViewStyle => ({
  backgroundColor: colors.card,
  borderColor: colors.cardEdge,
  borderWidth: 1,
  borderRadius: RADIUS.card,
});

export function Card({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <Stack style={useStyles().card}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </Stack>
  );
}

/** A card in a list, which opens its subject. */
export function LinkCard({ onPress, children }: PropsWithChildren<{ onPress(): void }>) {
  return (
    <Touchable onPress={onPress} style={useStyles().card}>
      <Row gap="small">
        <Stack gap="tight" fill>
          {children}
        </Stack>
        <Icon icon={ForwardIcon} color="faint" />
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), padding: SPACE.card },
}));
