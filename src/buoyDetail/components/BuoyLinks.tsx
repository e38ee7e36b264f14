import { useMutation } from "@tanstack/react-query";
import { sumBy } from "es-toolkit/math";
import { router } from "expo-router";
import { useAnnotations } from "@/annotations/hooks/useAnnotations";
import type { Buoy } from "@/api/types";
import { useBuoyActions } from "@/buoys/hooks/useBuoyActions";
import FailureNotice from "@/connection/FailureNotice";
import { useImportReport } from "@/sources/hooks/useImportReport";
import Button from "@/ui/Button";
import Footnote from "@/ui/Footnote";
import { playSuccessHaptic } from "@/ui/haptics";
import { formatCount } from "@/ui/numbers";
import Row from "@/ui/Row";
import Section from "@/ui/Section";

export default function BuoyLinks({ buoy }: { buoy: Buoy }) {
  const { annotations } = useAnnotations(buoy.id);
  const { data: report } = useImportReport(buoy.sourceId, buoy.id);
  const problemCount = sumBy(report?.problemGroups ?? [], (group) => group.count);
  const { setArchived } = useBuoyActions();
  const archiveToggle = useMutation({
    mutationFn: () => setArchived(buoy.id, !buoy.archivedAt),
    onSuccess: playSuccessHaptic,
  });

  return (
    <>
      <Section>
        <Row
          title="Log"
          value={annotations.length > 0 ? formatCount(annotations.length, "note") : undefined}
          onPress={() => router.push(`/buoy/${buoy.id}/log`)}
        />
        <Row title="Alert limits" onPress={() => router.push(`/buoy/${buoy.id}/limits`)} />
        {problemCount > 0 && (
          <Row
            title="Import report"
            value={formatCount(problemCount, "problem")}
            onPress={() => router.push(`/source/${buoy.sourceId}?buoyId=${buoy.id}`)}
          />
        )}
        {buoy.notes !== "" && <Row title="Notes" subtitle={buoy.notes} />}
      </Section>
      <Button
        variant="tinted"
        icon="archive"
        label={buoy.archivedAt ? "Return to fleet" : "Archive buoy"}
        isBusy={archiveToggle.isPending}
        onPress={archiveToggle.mutate}
      />
      <FailureNotice
        title="Couldn’t save"
        error={archiveToggle.error}
        onRetry={archiveToggle.mutate}
      />
      <Footnote>An archived buoy keeps its data, raises no alerts and leaves the map.</Footnote>
    </>
  );
}
