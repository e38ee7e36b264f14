import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { loadAnnotationOutbox } from "@/annotations/outbox";
import ApiProvider from "@/api/ApiProvider";
import { loadRecentExports } from "@/export/recentExports";
import { routeContext } from "@/routeContext";
import { ServicesContext } from "@/services/context";
import type { Services } from "@/services/types";
import { loadDeviceSettings, useDeviceSettings } from "@/settings/deviceSettings";
import { loadServerAddress, useServerAddress } from "@/settings/serverAddress";
import AppThemeProvider from "@/ui/AppThemeProvider";
import { FONT_ASSETS } from "@/ui/fonts";

SplashScreen.preventAutoHideAsync();

type Props = { services: Services };

async function loadStoredState(services: Services): Promise<void> {
  await Promise.all([loadDeviceSettings(), loadAnnotationOutbox(), loadRecentExports()]);
  await loadServerAddress(services);
}

export default function AppRoot({ services }: Props) {
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { appearance } = useDeviceSettings();
  const { serverUrl, accessToken } = useServerAddress();
  const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    loadStoredState(services).then(() => setIsStateLoaded(true));
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <AppThemeProvider appearance={appearance}>
            {/* The key discards the previous server's data when the address changes. */}
            <ApiProvider
              key={serverUrl}
              serverUrl={serverUrl}
              accessToken={accessToken}
              fetch={services.fetch}
            >
              <ExpoRoot context={routeContext} />
            </ApiProvider>
          </AppThemeProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
