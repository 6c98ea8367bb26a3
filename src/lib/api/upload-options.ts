import type { AxiosProgressEvent } from "axios";

const UPLOAD_TIMEOUT_MS = 180_000;

// The generated serializer would turn React Native's file descriptor into JSON.
const serializeForm = (body: unknown): FormData => {
  const form = new FormData();
  for (const [field, value] of Object.entries(body as Record<string, string | Blob>)) {
    form.append(field, value);
  }
  return form;
};

/** Options to spread into a generated multipart call. */
export const getUploadOptions = (onProgress?: (fraction: number) => void) => ({
  bodySerializer: serializeForm,
  headers: { "Content-Type": "multipart/form-data" },
  timeout: UPLOAD_TIMEOUT_MS,
  onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress?.(progress),
});
