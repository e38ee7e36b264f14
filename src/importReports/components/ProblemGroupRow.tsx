import type { ProblemGroup } from "@/api/types";
import AppText from "@/ui/AppText";
import { formatCount } from "@/ui/numbers";
import Row from "@/ui/Row";

type Props = { group: ProblemGroup; onPress?: () => void };

export default function ProblemGroupRow({ group, onPress }: Props) {
  const facts = [formatCount(group.count, "time"), group.buoyCode, group.column];
  return (
    <Row badge={{ icon: "warning", color: "warning" }} title={group.title} onPress={onPress}>
      <AppText variant="strongCaption" color="warning">
        {facts.filter(Boolean).join(" · ")}
      </AppText>
      <AppText color="secondaryText">{group.reason}</AppText>
    </Row>
  );
}
