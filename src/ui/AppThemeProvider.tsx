import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useServices } from "@/services/context";
import type { AppearanceSetting } from "@/services/types";
import { ColorSchemeContext, THEMES } from "@/ui/theme";

type Props = { appearance: AppearanceSetting; children: ReactNode };

export default function AppThemeProvider({ appearance, children }: Props) {
  const { setSystemAppearance } = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  useEffect(() => setSystemAppearance(appearance), [setSystemAppearance, appearance]);

  useEffect(() => {
    setBackgroundColorAsync(THEMES[scheme].background);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      {children}
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
    </ColorSchemeContext>
  );
}
