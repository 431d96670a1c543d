import { Linking, Platform, StyleSheet } from "react-native";
import { SPACE } from "../theme";
import { Icon } from "./Icon";
import { LinkIcon } from "./icons";
import { Hint } from "./Text";
import { Touchable } from "./Touchable";

const IN_NEW_TAB = { target: "_blank", rel: "noreferrer" };

export function ExternalLink({ address }: { address: string }) {
  const url = `https://${address}`;
  // A browser follows `href` by itself.
  const open = () => Platform.OS !== "web" && void Linking.openURL(url);
  return (
    <Touchable role="link" href={url} hrefAttrs={IN_NEW_TAB} onPress={open} style={styles.link}>
      <Icon icon={LinkIcon} color="brand" size={16} />
      <Hint color="brand">{address}</Hint>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", alignSelf: "flex-start", gap: SPACE.small },
});
