import type { ProblemGroup } from "@/api/types";
import ConnectionBanner from "@/connection/ConnectionBanner";
import NextPageStatus from "@/connection/NextPageStatus";
import QueryFallback from "@/connection/QueryFallback";
import { loadNextPage } from "@/connection/queryState";
import ProblemGroupRow from "@/importReports/components/ProblemGroupRow";
import { useImportProblems } from "@/importReports/hooks/useImportProblems";
import { getGroupKey } from "@/importReports/problemGroups";
import { useImportReport } from "@/sources/hooks/useImportReport";
import AppText from "@/ui/AppText";
import EmptyState from "@/ui/EmptyState";
import ListScreen from "@/ui/ListScreen";
import Row from "@/ui/Row";
import ScrollScreen from "@/ui/ScrollScreen";
import Section from "@/ui/Section";
import { defineThemedStyles } from "@/ui/theme";

function ProblemList({ sourceId, group }: { sourceId: string; group: ProblemGroup }) {
  const styles = useThemedStyles();
  const query = useImportProblems(sourceId, group);
  return (
    <ListScreen
      header={
        <>
          <ConnectionBanner query={query} />
          <Section>
            <ProblemGroupRow group={group} />
          </Section>
        </>
      }
      footer={<NextPageStatus query={query} />}
      placeholder={<QueryFallback error={query.error} />}
      items={query.data?.pages.flat() ?? []}
      getKey={(problem) => String(problem.id)}
      onEndReached={() => loadNextPage(query)}
      renderRow={({ path, line, rawText }) => (
        <Row title={line ? `Line ${line}` : path} subtitle={line ? path : undefined}>
          {rawText ? (
            <AppText selectable style={styles.rawText}>
              {rawText}
            </AppText>
          ) : null}
        </Row>
      )}
    />
  );
}

export default function ProblemListScreen({
  sourceId,
  groupKey,
}: {
  sourceId: string;
  groupKey?: string;
}) {
  const { data: report, error } = useImportReport(sourceId);
  const group = report?.problemGroups.find((candidate) => getGroupKey(candidate) === groupKey);
  if (group) return <ProblemList sourceId={sourceId} group={group} />;

  return (
    <ScrollScreen>
      {report ? (
        <EmptyState
          icon="check"
          title="Problem solved"
          message="The latest sync no longer finds it."
        />
      ) : (
        <QueryFallback error={error} />
      )}
    </ScrollScreen>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  rawText: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    marginTop: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    overflow: "hidden",
    borderRadius: 8,
    backgroundColor: theme.fill,
  },
}));
