import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { ApiContext, createApiClient, type ServerAddress } from "@/api/client";
import { createPersistOptions } from "@/api/persistence";
import { createQueryClient, watchDeviceState } from "@/api/queryClient";
import type { Fetch } from "@/api/transport";

type Props = ServerAddress & { fetch: Fetch; children: ReactNode };

export default function ApiProvider({ serverUrl, accessToken, fetch, children }: Props) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(serverUrl));
  const apiClient = useMemo(
    () => createApiClient({ serverUrl, accessToken }, fetch),
    [serverUrl, accessToken, fetch],
  );

  useEffect(() => watchDeviceState(), []);

  useEffect(() => {
    queryClient.invalidateQueries();
  }, [queryClient, accessToken]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ApiContext value={apiClient}>{children}</ApiContext>
    </PersistQueryClientProvider>
  );
}
