import type { Control } from "react-hook-form";
import type { ServerAddress } from "@/api/client";
import { VERBATIM_INPUT } from "@/forms/inputProps";
import TextField from "@/forms/TextField";
import { useServerAddress } from "@/settings/serverAddress";
import Section from "@/ui/Section";

type Props = { control: Control<ServerAddress, unknown, ServerAddress> };

export default function ServerFields({ control }: Props) {
  const { accessToken } = useServerAddress();
  return (
    <Section footer="Ask whoever runs your Neritic server for its address, and for the access token if it has one.">
      <TextField
        control={control}
        name="serverUrl"
        label="Address"
        placeholder="buoys.example.org"
        keyboardType="url"
        {...VERBATIM_INPUT}
      />
      <TextField
        control={control}
        name="accessToken"
        label="Token"
        placeholder={accessToken ? "Unchanged" : "Optional"}
        secureTextEntry
        {...VERBATIM_INPUT}
      />
    </Section>
  );
}
