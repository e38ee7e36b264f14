import { ScrollView, type ScrollViewProps } from "react-native";
import { useScrollContentStyle } from "@/ui/layout";

export default function ScrollScreen(props: ScrollViewProps) {
  return <ScrollView contentContainerStyle={useScrollContentStyle()} {...props} />;
}
