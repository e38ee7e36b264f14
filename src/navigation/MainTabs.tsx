import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FONTS } from "@/ui/fonts";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { useAppTheme } from "@/ui/theme";

const TAB_BAR_HEIGHT = 58;

function buildTabOptions(title: string, icon: IconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={icon} size={26} color={focused ? "accent" : "secondaryText"} />
    ),
  };
}

export default function MainTabs() {
  const theme = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.accent,
        tabBarInactiveTintColor: theme.secondaryText,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: 2,
          backgroundColor: theme.surface,
        },
        tabBarLabelStyle: { fontFamily: FONTS.semibold, fontSize: 12 },
      }}
    >
      <Tabs.Screen name="index" options={buildTabOptions("Fleet", "buoy")} />
      <Tabs.Screen name="map" options={buildTabOptions("Map", "map")} />
      <Tabs.Screen name="sources" options={buildTabOptions("Sources", "server")} />
    </Tabs>
  );
}
