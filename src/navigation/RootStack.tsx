import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { use } from "react";
import AppEffects from "@/navigation/AppEffects";
import { useServerAddress } from "@/settings/serverAddress";
import { FONTS } from "@/ui/fonts";
import HeaderButton from "@/ui/HeaderButton";
import { closeScreen } from "@/ui/navigation";
import { ColorSchemeContext, THEMES, type ColorScheme } from "@/ui/theme";

const SCREEN_OPTIONS = {
  headerShadowVisible: false,
  headerTitleAlign: "center",
  headerTitleStyle: { fontFamily: FONTS.semibold, fontSize: 17 },
  headerBackButtonDisplayMode: "minimal",
} as const;

function buildSheetOptions(title: string) {
  return {
    title,
    // On iOS, "modal" is a native sheet too. "formSheet" has no header on Android, and on iOS it
    // lays a scroll view out as if there were none.
    presentation: "modal",
    headerBackVisible: false,
    headerLeft: () => <HeaderButton isIconOnly icon="close" label="Close" onPress={closeScreen} />,
  } as const;
}

function buildNavigationTheme(scheme: ColorScheme) {
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const { background, text, separator } = THEMES[scheme];
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background,
      card: background,
      text,
      primary: text,
      border: separator,
    },
  };
}

export default function RootStack() {
  const scheme = use(ColorSchemeContext);
  const hasServer = useServerAddress().serverUrl !== "";

  return (
    <ThemeProvider value={buildNavigationTheme(scheme)}>
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Protected guard={hasServer}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false, title: "Neritic" }} />
          <Stack.Screen name="alerts" options={{ title: "Alerts" }} />
          <Stack.Screen name="about" options={{ title: "About and privacy" }} />
          <Stack.Screen name="export" options={buildSheetOptions("Export CSV")} />
          <Stack.Screen name="server" options={buildSheetOptions("Server")} />
          <Stack.Screen name="buoy/new" options={buildSheetOptions("Add buoy")} />
          <Stack.Screen name="buoy/[id]/index" options={{ title: "" }} />
          {/* From iOS 26, a swipe anywhere goes back by default, which would capture chart pans. */}
          <Stack.Screen
            name="buoy/[id]/trend"
            options={{ title: "Trend", fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="buoy/[id]/readings" options={{ title: "Readings" }} />
          <Stack.Screen name="buoy/[id]/find" options={{ title: "Find" }} />
          <Stack.Screen name="buoy/[id]/log" options={{ title: "Log" }} />
          <Stack.Screen name="buoy/[id]/edit" options={buildSheetOptions("Edit buoy")} />
          <Stack.Screen name="buoy/[id]/limits" options={buildSheetOptions("Alert limits")} />
          <Stack.Screen name="buoy/[id]/note" options={buildSheetOptions("Note")} />
          <Stack.Screen name="source/new" options={buildSheetOptions("Add FTP source")} />
          <Stack.Screen name="source/[id]/index" options={{ title: "Import report" }} />
          <Stack.Screen name="source/[id]/problems" options={{ title: "Import problem" }} />
          <Stack.Screen name="source/[id]/edit" options={buildSheetOptions("Edit FTP source")} />
        </Stack.Protected>
        <Stack.Protected guard={!hasServer}>
          <Stack.Screen name="connect" options={{ headerShown: false }} />
        </Stack.Protected>
        <Stack.Screen name="+not-found" options={{ title: "" }} />
      </Stack>
      {hasServer && <AppEffects />}
    </ThemeProvider>
  );
}
