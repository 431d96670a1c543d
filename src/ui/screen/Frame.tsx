import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../hooks/themedStyles";
import { useWindowSize } from "../../hooks/useWindowSize";
import { SPACE } from "../../theme";
import { Measure, type MeasureProps } from "./Measure";

export interface FrameProps extends MeasureProps {
  /** The main actions, pinned above the keyboard and the safe area. */
  footer?: ReactNode;
  /** Outside the tabs, so no tab bar keeps it clear of the home indicator. */
  standalone?: boolean;
}

export function Frame({ footer, standalone, wide, children }: PropsWithChildren<FrameProps>) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { isDesktop } = useWindowSize();
  const safeArea = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: standalone || isDesktop ? bottom : 0,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={[styles.page, safeArea]}>
        {children}
        {!!footer && (
          <View style={styles.footer}>
            <Measure wide={wide}>{footer}</Measure>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  footer: {
    paddingVertical: SPACE.gap,
    borderTopWidth: 1,
    borderTopColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
}));
