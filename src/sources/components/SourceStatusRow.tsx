import type { Source } from "@/api/types";
import { getSyncAppearance } from "@/sources/syncStatus";
import { useNow } from "@/time/useNow";
import ProgressBar from "@/ui/ProgressBar";
import Row from "@/ui/Row";

type Props = { source: Source; onPress?: () => void };

export default function SourceStatusRow({ source, onPress }: Props) {
  const { text, icon, color } = getSyncAppearance(source, useNow());
  const progress = source.syncProgress;
  return (
    <Row
      badge={{ icon, color }}
      title={source.label}
      subtitle={text}
      subtitleColor={color === "danger" || color === "warning" ? color : undefined}
      onPress={onPress}
    >
      {progress && progress.totalFileCount > 0 && (
        <ProgressBar
          label="Import progress"
          ratio={progress.importedFileCount / progress.totalFileCount}
        />
      )}
    </Row>
  );
}
