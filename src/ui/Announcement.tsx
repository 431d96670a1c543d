import { StyleSheet, Text } from "react-native";
import { useSpoken } from "../hooks/useSpoken";
import { Deferred } from "./Deferred";

/** For screen readers only. A live region is read when it changes, so it starts out empty. */
export function Announcement({ text }: { text: string }) {
  useSpoken(text);
  return (
    <Text role="status" style={styles.unseen}>
      <Deferred>{text}</Deferred>
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
});
