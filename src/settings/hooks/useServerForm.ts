import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { createApiClient, type ServerAddress } from "@/api/client";
import { useFormActions } from "@/forms/useFormActions";
import { useServices } from "@/services/context";
import { normalizeServerUrl, storeServerAddress, useServerAddress } from "@/settings/serverAddress";

const serverFormSchema = z.object({
  serverUrl: z
    .string()
    .overwrite(normalizeServerUrl)
    .regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i, "Enter an address such as buoys.example.org."),
  accessToken: z
    .string()
    .trim()
    .regex(/^[!-~]*$/, "A token has no spaces or accented letters."),
});

/** Stores an address only after the server there has accepted a request. */
export function useServerForm(onStored: () => void) {
  const services = useServices();
  const savedAddress = useServerAddress();
  const form = useForm({
    resolver: zodResolver(serverFormSchema),
    defaultValues: { serverUrl: savedAddress.serverUrl, accessToken: "" },
  });

  async function checkAndStoreAddress(values: ServerAddress) {
    const keepsSavedToken = values.serverUrl === savedAddress.serverUrl && !values.accessToken;
    const address = keepsSavedToken ? savedAddress : values;
    await createApiClient(address, services.fetch).GET("/settings");
    await storeServerAddress(services, address);
  }

  const actions = useFormActions(form, checkAndStoreAddress, {
    failureTitle: "Couldn’t connect",
    onSuccess: onStored,
  });
  return { control: form.control, actions };
}
