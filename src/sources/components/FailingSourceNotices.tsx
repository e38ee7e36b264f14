import { router } from "expo-router";
import { useSources } from "@/sources/hooks/useSources";
import { getSourceFailure } from "@/sources/syncStatus";
import Notice from "@/ui/Notice";

/** Warns about every failing source, or only about the one with `sourceId`. */
export default function FailingSourceNotices({ sourceId }: { sourceId?: string }) {
  const { data: sources = [] } = useSources();
  return sources.map((source) => {
    const failure = getSourceFailure(source);
    if (!failure || (sourceId && source.id !== sourceId)) return null;
    return (
      <Notice
        key={source.id}
        color={failure.color}
        icon={failure.icon}
        title={`${source.label} isn’t syncing`}
        message={
          source.buoyCount > 0
            ? "Its buoys may be fine even if they read Offline."
            : source.lastError
        }
        action={{ label: "Fix", onPress: () => router.push(`/source/${source.id}`) }}
      />
    );
  });
}
