import { useQueryClient } from "@tanstack/react-query";
import type { ErrorBoundaryProps } from "expo-router";
import { View } from "react-native";
import Button from "@/ui/Button";
import EmptyState from "@/ui/EmptyState";
import TextButton from "@/ui/TextButton";
import { defineThemedStyles, SCREEN_MARGIN } from "@/ui/theme";

export default function CrashScreen({ retry }: ErrorBoundaryProps) {
  const styles = useThemedStyles();
  const queryClient = useQueryClient();

  // A cached value with an unexpected shape would otherwise fail every retry and every restart.
  function clearCacheAndRetry() {
    queryClient.clear();
    retry();
  }

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="warning"
        title="Something went wrong"
        message="Neritic couldn’t show this screen. Your team’s data and your notes are safe."
      >
        <Button label="Try again" onPress={retry} />
        <TextButton label="Reload from the server" onPress={clearCacheAndRetry} />
      </EmptyState>
    </View>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  screen: { flex: 1, padding: SCREEN_MARGIN, backgroundColor: theme.background },
}));
