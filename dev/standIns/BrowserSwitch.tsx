import type { SwitchProps } from "react-native";

export default function BrowserSwitch({
  accessibilityLabel,
  value,
  onValueChange,
  trackColor,
}: SwitchProps) {
  return (
    <input
      className="switch"
      type="checkbox"
      role="switch"
      aria-label={accessibilityLabel}
      checked={value}
      onChange={({ target }) => onValueChange?.(target.checked)}
      style={{ background: String(value ? trackColor?.true : trackColor?.false) }}
    />
  );
}
