import type { ReactElement } from "react";
import { useMessages } from "@/packages/hooks/use-messages";
import { getErrorCode } from "@/packages/lib/api/request-error";
import { errorCatalogue } from "@/packages/lib/i18n/errors";
import { Notice } from "./notice";

/** Shows the localised message of `error`, or nothing when it is null. */
export function ErrorNotice({ error, testID }: { error: Error | null; testID: string }): ReactElement | null {
  const errorMessages = useMessages(errorCatalogue);
  return (
    error && (
      <Notice
        tone="error"
        icon="error-outline"
        message={errorMessages[getErrorCode(error)]}
        testID={testID}
      />
    )
  );
}
