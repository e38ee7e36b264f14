import { chunk } from "es-toolkit/array";
import { clamp } from "es-toolkit/math";
import { StyleSheet, View } from "react-native";
import type { Buoy } from "@/api/types";
import ParameterTile from "@/buoyDetail/components/ParameterTile";
import { PARAMETER_NAMES } from "@/parameters/definitions";
import { useScaledContentWidth } from "@/ui/layout";

const MIN_COLUMN_WIDTH = 109;
const TILE_GAP = 8;

type Props = { buoy: Buoy; nowMs: number };

export default function ParameterGrid({ buoy, nowMs }: Props) {
  const columnCount = clamp(Math.floor(useScaledContentWidth() / MIN_COLUMN_WIDTH), 1, 3);
  return (
    <View style={styles.grid}>
      {chunk(PARAMETER_NAMES, columnCount).map((names) => (
        <View key={names.join()} style={styles.row}>
          {names.map((name) => (
            <ParameterTile key={name} buoy={buoy} name={name} nowMs={nowMs} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: TILE_GAP },
  row: { flexDirection: "row", gap: TILE_GAP },
});
