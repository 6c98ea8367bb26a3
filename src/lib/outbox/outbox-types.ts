import type { TFunction } from "i18next";
import type { Failure } from "@/lib/api/errors";

export type OutboxItem<Payload = unknown> = {
  /** The client uuid of the write, identical on every attempt. */
  id: string;
  userId: string;
  action: string;
  payload: Payload;
  /** Strictly increasing, so it also gives the order of the items. */
  createdAt: number;
  state: "queued" | "sending" | "failed";
  attempts: number;
  /** Why a `failed` item failed. */
  failure: Failure | null;
  completedSteps: string[];
  /** From 0 to 1, for uploads. */
  progress: number;
};

export type SendContext = {
  /** The client uuid for a write that has no entity id of its own. */
  id: string;
  /** Runs `step` unless an earlier attempt completed it. */
  runStep: (name: string, step: () => Promise<unknown>) => Promise<void>;
  /** Returns a file given to `enqueueWrite`, for a request with `getUploadOptions`. */
  getFile: (fileName: string) => Promise<Blob>;
  getFileUri: (fileName: string) => Promise<string | null>;
  setProgress: (fraction: number) => void;
};

export type WriteDescription = {
  /** What the write does: "Like", "New mural". */
  label: string;
  /** The title of the mural, route or user that it concerns. */
  subject?: string;
  /** Text that the user typed, which stays readable after a refusal. */
  text?: string;
  /** Names of the photos given to `enqueueWrite`. */
  fileNames?: string[];
  /** The app URL of a form that corrects the write after a refusal. */
  editPath?: string;
};

// Method syntax lets actions with different payloads share the type `OutboxAction`.
export type OutboxAction<Payload = unknown, Result = unknown> = {
  /** Stored with each item: never rename it. */
  name: string;
  /**
   * - `create`: later items of its entity, and its dependents, wait until it has succeeded.
   * - `toggle`: replaces an unsent toggle of its entity, and is dropped when refused.
   * - `update`: any other write.
   */
  kind: "create" | "toggle" | "update";
  /** Uploads go one at a time, beside the other writes. */
  isUpload?: boolean;
  /** Items with the same key are sent in order, for example `mural:<id>`. */
  getEntityKey(payload: Payload): string;
  /** Keys of the entities that must exist on the server first. */
  getDependencyKeys?(payload: Payload): string[];
  send(payload: Payload, context: SendContext): Promise<Result>;
  /** Updates the query cache. The item stays pending until this has finished. */
  onSuccess?(result: Result, payload: Payload): unknown;
  /** Undoes what the completed steps of a discarded write left on the server. */
  onDiscard?(item: OutboxItem<Payload>): void;
  describe(payload: Payload, t: TFunction): WriteDescription;
};
