import type { OutboxAction } from "@/lib/outbox/outbox-types";

/** Every action, so that a stored item finds its own after a restart. */
export const OUTBOX_ACTIONS: OutboxAction[] = [];
