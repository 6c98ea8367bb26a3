export const serializeRecord = (version: number, value: unknown): string =>
  JSON.stringify({ version, value });

type ParsedRecord<Value> = { status: "valid"; value: Value } | { status: "outdated" | "corrupt" };

export const parseRecord = <Value>(version: number, text: string | null): ParsedRecord<Value> => {
  try {
    const record = JSON.parse(text ?? "");
    if (!Number.isInteger(record.version) || !record.value) return { status: "corrupt" };
    if (record.version !== version) return { status: "outdated" };
    return { status: "valid", value: record.value };
  } catch {
    return { status: "corrupt" };
  }
};
