import { useMutation } from "@tanstack/react-query";
import { useSnapshot } from "valtio";
import { recentExportsState } from "@/export/recentExports";
import { useServices } from "@/services/context";
import { formatDateRange, formatDateTime } from "@/time/formatting";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import Notice from "@/ui/Notice";
import { formatCount } from "@/ui/numbers";
import Row from "@/ui/Row";
import Section from "@/ui/Section";

export default function RecentExports() {
  const { files } = useServices();
  const { entries } = useSnapshot(recentExportsState);
  const share = useMutation({ mutationFn: (path: string) => files.shareFile(path) });
  if (entries.length === 0) return null;

  return (
    <>
      <Section
        title="Recent exports"
        footer="Kept on this phone, so you can share them without a connection."
      >
        {entries.map(({ path, buoyName, range, rowCount, createdAtMs }) => (
          <Row
            key={path}
            badge={{ icon: "file", color: "accent" }}
            title={buoyName}
            subtitle={formatDateRange(range.fromMs, range.toMs)}
            accessory={<Icon name="share" color="accent" />}
            onPress={() => share.mutate(path)}
          >
            <AppText variant="caption" color="secondaryText">
              {formatCount(rowCount, "row")} · saved {formatDateTime(createdAtMs)}
            </AppText>
          </Row>
        ))}
      </Section>
      {share.isError && (
        <Notice
          color="danger"
          icon="error"
          title="Couldn’t share this file"
          message="Export it again."
        />
      )}
    </>
  );
}
