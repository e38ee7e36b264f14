import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { SymbolView } from "expo-symbols";
import { Platform, View } from "react-native";
import { ICONS, type IconName } from "@/ui/icons";
import { useAppTheme, type ColorRole } from "@/ui/theme";

type Props = { name: IconName; size?: number; color?: ColorRole };

/** Decorative: the surrounding control or text provides the accessibility label. */
export default function Icon({ name, size = 20, color = "text" }: Props) {
  const theme = useAppTheme();
  const [iosName, androidName] = ICONS[name];
  return (
    <View aria-hidden>
      {Platform.OS === "ios" ? (
        <SymbolView name={iosName} size={size} tintColor={theme[color]} weight="medium" />
      ) : (
        <MaterialCommunityIcons name={androidName} size={size} color={theme[color]} />
      )}
    </View>
  );
}
