import { View } from "react-native";
import ExclusionSwitch from "@/annotations/components/ExclusionSwitch";
import FailureNotice from "@/connection/FailureNotice";
import { getPeriodError } from "@/dateRanges/periods";
import { estimateByteCount, type ExportSelection } from "@/export/exportRequest";
import { useCsvExport } from "@/export/hooks/useCsvExport";
import { formatDate } from "@/time/formatting";
import AppText from "@/ui/AppText";
import Button from "@/ui/Button";
import { layoutStyles } from "@/ui/layout";
import Notice from "@/ui/Notice";
import { formatCount, formatDecimal } from "@/ui/numbers";
import ProgressBar from "@/ui/ProgressBar";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import TextButton from "@/ui/TextButton";

/** The size is an estimate, so the bar stays short of its end until the download is complete. */
const MAX_PROGRESS_RATIO = 0.95;

type Props = {
  selection: ExportSelection;
  onApplyExclusionsChange: (applyExclusions: boolean) => void;
};

export default function ExportControls({ selection, onApplyExclusionsChange }: Props) {
  const { buoy, fields, period, applyExclusions } = selection;
  const isValid = fields.length > 0 && getPeriodError(period) === undefined;
  const { summary, isExporting, byteCount, error, startExport, cancelExport } = useCsvExport(
    selection,
    isValid,
  );
  const rowCount = isValid ? summary?.rowCount : undefined;
  const progressRatio = rowCount ? byteCount / estimateByteCount(selection, rowCount) : 0;
  const fileDescription = `${rowCount ? formatCount(rowCount, "row") : "One file"}, sorted by time, with times in UTC`;

  return (
    <>
      {summary?.hasExclusions && (
        <Section>
          <ExclusionSwitch
            subtitle={
              applyExclusions ? "Excluded values are left blank" : "Every value is exported"
            }
            applyExclusions={applyExclusions}
            onChange={onApplyExclusionsChange}
          />
        </Section>
      )}
      <View style={layoutStyles.flexible} />
      <FailureNotice title="Couldn’t export" error={error} onRetry={startExport} />
      {rowCount === 0 ? (
        <Notice
          color="warning"
          icon="warning"
          title="No readings in this period"
          message={
            buoy?.lastRecordAt && `The latest record is from ${formatDate(buoy.lastRecordAt)}.`
          }
        />
      ) : (
        <AppText color="secondaryText" style={layoutStyles.centeredText}>
          {fields.length > 0 ? fileDescription : "Choose at least one parameter"}
        </AppText>
      )}
      {isExporting ? (
        <Section>
          <Row
            title="Downloading…"
            value={`${formatDecimal(byteCount / 1e6, 1)} MB`}
            accessory={<TextButton label="Cancel" onPress={cancelExport} />}
          >
            <ProgressBar
              label="Download progress"
              ratio={Math.min(MAX_PROGRESS_RATIO, progressRatio)}
            />
          </Row>
        </Section>
      ) : (
        <Button
          icon="share"
          label="Export and share"
          isDisabled={!isValid || rowCount === 0}
          onPress={startExport}
        />
      )}
    </>
  );
}
