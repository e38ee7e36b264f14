import { View } from "react-native";
import { useServices } from "@/services/context";
import Row from "@/ui/Row";
import { useAppTheme } from "@/ui/theme";

type Props = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export default function SwitchRow({ title, subtitle, value, onChange }: Props) {
  const theme = useAppTheme();
  const { Switch } = useServices();
  return (
    <Row
      title={title}
      subtitle={subtitle}
      accessory={
        <View>
          <Switch
            accessibilityLabel={title}
            value={value}
            onValueChange={onChange}
            trackColor={{ true: theme.accent, false: theme.separator }}
            thumbColor={theme.markerRing}
          />
        </View>
      }
    />
  );
}
