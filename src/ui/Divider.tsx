import { View } from "react-native";
import { usePalette } from "../contexts/ThemeContext";

export function Divider() {
  return <View style={{ height: 1, backgroundColor: usePalette().cardEdge }} />;
}
