import IconLabel from "@/ui/IconLabel";

export default function UnconfirmedStatusNote() {
  return (
    <IconLabel
      icon="disconnected"
      color="secondaryText"
      text="Was online when this phone last connected"
    />
  );
}
