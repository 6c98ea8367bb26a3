import {
  createCommentAction,
  deleteCommentAction,
  updateCommentAction,
} from "@/lib/outbox/actions/comment-actions";
import { createMuralAction } from "@/lib/outbox/actions/create-mural-action";
import { deleteMuralAction } from "@/lib/outbox/actions/delete-mural-action";
import { followAction } from "@/lib/outbox/actions/follow-action";
import { likeAction } from "@/lib/outbox/actions/like-action";
import { markReadAction } from "@/lib/outbox/actions/mark-read-action";
import {
  answerRequestAction,
  blockAction,
  removeFollowerAction,
} from "@/lib/outbox/actions/relationship-actions";
import { removeCreditAction } from "@/lib/outbox/actions/remove-credit-action";
import { reportAction } from "@/lib/outbox/actions/report-action";
import {
  addRouteStopAction,
  createRouteAction,
  deleteRouteAction,
  markRouteSeenAction,
  updateRouteAction,
} from "@/lib/outbox/actions/route-actions";
import { saveAction } from "@/lib/outbox/actions/save-action";
import { settingAction } from "@/lib/outbox/actions/setting-action";
import { sightingAction } from "@/lib/outbox/actions/sighting-action";
import {
  updateMuralAction,
  updateMuralWithPhotosAction,
} from "@/lib/outbox/actions/update-mural-action";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

/** Every action, so that a stored item finds its own after a restart. */
export const OUTBOX_ACTIONS: OutboxAction[] = [
  // Murals
  createMuralAction,
  deleteMuralAction,
  updateMuralAction,
  updateMuralWithPhotosAction,
  // Comments
  createCommentAction,
  deleteCommentAction,
  updateCommentAction,
  // Moderation
  reportAction,
  // Routes and walks
  addRouteStopAction,
  createRouteAction,
  deleteRouteAction,
  markRouteSeenAction,
  sightingAction,
  updateRouteAction,
  // Reactions
  followAction,
  likeAction,
  saveAction,
  // Relationships and notifications
  answerRequestAction,
  blockAction,
  markReadAction,
  removeCreditAction,
  removeFollowerAction,
  // Account
  settingAction,
];
