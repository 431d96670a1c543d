import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../hooks/themedStyles";
import { useScreenEvent } from "../hooks/useScreenEvent";
import { useWindowSize } from "../hooks/useWindowSize";
import { RADIUS, SPACE, WIDTH } from "../theme";
import { IconButton } from "./Button";
import { CloseIcon } from "./icons";
import { Row } from "./Layout";
import { Heading } from "./Text";

export interface DialogProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** Open for as long as it is mounted: a bottom sheet on a phone, centred on anything wider. */
export function Dialog({
  title,
  onClose,
  actions,
  children,
}: DialogProps & { actions: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isPhone, isShort } = useWindowSize();
  // A browser's Back button leaves the screen, and the dialog must not stay behind.
  useScreenEvent("blur", onClose);
  const buttons = <Row wrap>{actions}</Row>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top }, !isPhone && styles.centered]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, isPhone ? { paddingBottom: insets.bottom } : styles.floating]}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <Row>
              <Heading fill>{title}</Heading>
              <IconButton label="Close" icon={CloseIcon} color="secondary" onPress={onClose} />
            </Row>
            {children}
            {isShort && buttons}
          </ScrollView>
          {!isShort && <View style={styles.actions}>{buttons}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.backdrop },
  centered: { justifyContent: "center", alignItems: "center" },
  sheet: {
    maxHeight: "90%",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  floating: { width: WIDTH.dialog, borderRadius: RADIUS.sheet },
  content: { gap: SPACE.gap, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.gap },
  actions: { padding: SPACE.gutter, paddingTop: SPACE.small },
}));
