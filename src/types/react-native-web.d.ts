import "react-native";

// Props that react-native-web understands and phones ignore.
declare module "react-native" {
  interface AccessibilityProps {
    "aria-level"?: number;
    "aria-invalid"?: boolean;
    "aria-describedby"?: string;
  }

  interface PressableProps {
    href?: string;
    hrefAttrs?: { target: string; rel: string };
    onKeyDown?: (event: { key: string; preventDefault(): void }) => void;
  }
}
