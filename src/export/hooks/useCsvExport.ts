import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { buildAuthHeaders, readBody, useApi } from "@/api/client";
import { ConnectionError } from "@/api/errors";
import { TRANSIENT_QUERY } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import type { ExportQuery } from "@/api/types";
import { resolvePeriod } from "@/dateRanges/periods";
import { buildExportQuery, buildFileName, type ExportSelection } from "@/export/exportRequest";
import { recordExport } from "@/export/recentExports";
import { useServices } from "@/services/context";
import { useServerAddress } from "@/settings/serverAddress";
import { playSuccessHaptic } from "@/ui/haptics";

export function useCsvExport(selection: ExportSelection, isSelectionValid: boolean) {
  const api = useApi();
  const { files } = useServices();
  const { serverUrl, accessToken } = useServerAddress();
  const abortControllerRef = useRef<AbortController>(null);
  const [byteCount, setByteCount] = useState(0);

  const fetchSummary = (query: ExportQuery) =>
    readBody(api.GET("/export/summary", { params: { query } }));
  const summaryQuery = useQuery({
    queryKey: queryKeys.exportSummary({ ...selection, buoy: selection.buoy?.id }),
    queryFn: () => fetchSummary(buildExportQuery(selection, Date.now())),
    enabled: isSelectionValid,
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY,
  });

  async function downloadAndShare(signal: AbortSignal) {
    const createdAtMs = Date.now();
    const query = buildExportQuery(selection, createdAtMs);
    const { rowCount } = await fetchSummary(query);
    if (rowCount === 0) throw new Error("No readings in this period.");

    const range = resolvePeriod(selection.period, createdAtMs);
    const path = `${createdAtMs}/${buildFileName(selection.buoy, range)}`;
    const url = `${serverUrl}/export.csv?${new URLSearchParams(query)}`;
    await files
      .downloadFile({
        url,
        path,
        signal,
        headers: buildAuthHeaders(accessToken),
        onProgress: setByteCount,
      })
      .catch(() => {
        throw new ConnectionError("The download didn’t finish, so no file was saved.");
      });
    const buoyName = selection.buoy?.name ?? "All buoys";
    await recordExport({ path, buoyName, range, rowCount, createdAtMs }, files);
    playSuccessHaptic();
    await files.shareFile(path);
  }

  const { mutate, reset, isPending, error } = useMutation({ mutationFn: downloadAndShare });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    summary: summaryQuery.data,
    isExporting: isPending,
    byteCount,
    error,
    startExport() {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      setByteCount(0);
      mutate(abortControllerRef.current.signal);
    },
    cancelExport() {
      reset();
      abortControllerRef.current?.abort();
    },
  };
}
