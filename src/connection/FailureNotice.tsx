import { ConnectionError, hasErrorCode } from "@/api/errors";
import Notice from "@/ui/Notice";

type Props = { title: string; error: Error | null; onRetry: () => void };

/** Reports a failed action. Offers a retry unless the server has refused the request itself. */
export default function FailureNotice({ title, error, onRetry }: Props) {
  if (!error) return null;
  const canRetry =
    error instanceof ConnectionError ||
    hasErrorCode(error, "internal") ||
    hasErrorCode(error, "unavailable");
  return (
    <Notice
      color="danger"
      icon="error"
      title={title}
      message={error.message}
      action={canRetry ? { label: "Retry", onPress: onRetry } : undefined}
    />
  );
}
