import type { FieldValues, Path, UseFormSetError } from "react-hook-form";
import { type Failure, toFailure } from "@/lib/api/errors";
import { i18n, translateErrorCode } from "@/lib/i18n/i18n";

const translateFieldErrors = (errors: Failure["fields"][string] = []): string =>
  translateErrorCode(errors[0]?.code ?? "invalid") ?? i18n.t("offline.errors.invalid");

export const getFailureMessage = ({ code, fields }: Failure): string => {
  // A validation error names its cause only in the field's code.
  if (code === "invalid") return translateFieldErrors(Object.values(fields)[0]);
  return translateErrorCode(code) ?? i18n.t("offline.errors.unknown");
};

/** Describes any error in the user's language. */
export const getErrorMessage = (error: unknown): string => getFailureMessage(toFailure(error));

/** Puts the server's field errors on the form's `fieldNames`, and any other error on `root`. */
export const setFormErrors = <Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  fieldNames: Path<Values>[],
): void => {
  const { fields } = toFailure(error);
  const failedNames = fieldNames.filter((name) => name in fields);
  for (const name of failedNames) setError(name, { message: translateFieldErrors(fields[name]) });
  if (failedNames.length === 0) setError("root", { message: getErrorMessage(error) });
};
