import { router } from "expo-router";
import QueryFallback from "@/connection/QueryFallback";
import ProblemGroupRow from "@/importReports/components/ProblemGroupRow";
import { getGroupKey } from "@/importReports/problemGroups";
import { useImportReport } from "@/sources/hooks/useImportReport";
import Card from "@/ui/Card";
import Metric from "@/ui/Metric";
import MetricRow from "@/ui/MetricRow";
import { formatInteger } from "@/ui/numbers";
import Row from "@/ui/Row";
import Section from "@/ui/Section";

type Props = { sourceId: string; buoyId?: string };

export default function ImportResults({ sourceId, buoyId }: Props) {
  const { data: report, error } = useImportReport(sourceId, buoyId);
  if (!report) return <QueryFallback error={error} />;

  return (
    <>
      <Card>
        <MetricRow>
          <Metric label="Files" value={formatInteger(report.fileCount)} />
          <Metric label="Rows imported" value={formatInteger(report.rowsImported)} />
          <Metric
            label="Rows skipped"
            value={formatInteger(report.rowsRejected)}
            color={report.rowsRejected > 0 ? "warning" : "text"}
          />
        </MetricRow>
      </Card>
      {report.problemGroups.length > 0 && (
        <Section title="Problems">
          {report.problemGroups.map((group) => (
            <ProblemGroupRow
              key={getGroupKey(group)}
              group={group}
              onPress={() =>
                router.push(`/source/${sourceId}/problems?group=${getGroupKey(group)}`)
              }
            />
          ))}
        </Section>
      )}
      {report.problemGroups.length === 0 && report.fileCount > 0 && (
        <Section>
          <Row
            badge={{ icon: "file", color: "success" }}
            title="No problems"
            subtitle="Every file was read in full."
          />
        </Section>
      )}
    </>
  );
}
