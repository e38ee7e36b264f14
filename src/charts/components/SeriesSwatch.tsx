import Svg, { Line } from "react-native-svg";
import type { SeriesStyle } from "@/charts/series";
import { useAppTheme } from "@/ui/theme";

export default function SeriesSwatch({ color, dashArray }: SeriesStyle) {
  const stroke = useAppTheme()[color];
  return (
    <Svg aria-hidden width={28} height={4}>
      <Line
        x1={2}
        y1={2}
        x2={26}
        y2={2}
        stroke={stroke}
        strokeWidth={2.5}
        strokeDasharray={dashArray}
        strokeLinecap="round"
      />
    </Svg>
  );
}
