import { router } from "expo-router";
import Button from "@/ui/Button";
import EmptyState from "@/ui/EmptyState";
import ScrollScreen from "@/ui/ScrollScreen";

export default function NotFoundScreen() {
  return (
    <ScrollScreen>
      <EmptyState title="Nothing here" message="This link doesn’t lead to a screen in Neritic.">
        <Button label="Back to Fleet" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </ScrollScreen>
  );
}
