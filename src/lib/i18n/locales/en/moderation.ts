export const moderation = {
  reasons: {
    spam: "Spam",
    offensive: "Offensive",
    wrong_location: "Wrong location",
    other: "Something else",
  },
  targets: {
    mural: "Mural",
    route: "Route",
    comment: "Comment",
    user: "Account",
  },
  report: {
    titles: {
      mural: "Report this mural",
      route: "Report this route",
      comment: "Report this comment",
      user: "Report this account",
    },
    message: "A moderator will look at it. Your report is anonymous.",
    reasonLabel: "Reason",
    reasonError: "Choose a reason.",
    noteLabel: "Note",
    optionalNoteLabel: "Note (optional)",
    notePlaceholder: "What should the moderator know?",
    noteError: "Say in a few words what is wrong.",
    send: "Send report",
    sent: "Thanks. A moderator will look at it.",
    queued: "Thanks. Your report sends when you’re online.",
  },
  queue: {
    title: "Reports queue",
    swipeHint: "Swipe right to dismiss, left to hide",
    reportCount_one: "{{count}} report",
    reportCount_other: "{{count}} reports",
    hidden: "Hidden for now",
    visible: "Still visible",
    offline: "Decisions need a connection",
    loadError: "The reports didn’t load",
    emptyTitle: "All clear",
    emptyMessage: "Reported murals, routes, comments and accounts show up here.",
    refresh: "Check again",
  },
  decisions: {
    hide: "Hide",
    dismiss: "Dismiss",
  },
  outcomes: {
    hide: "Hidden from the community",
    dismiss: "Reports dismissed",
    suspend: "Account suspended",
  },
  hiding: {
    title: "Hide it?",
    message: "Other people will no longer see it. You can’t undo this in the app.",
    confirm: "Hide for everyone",
  },
  suspension: {
    title: "Suspend @{{handle}}?",
    message:
      "They will be signed out and can’t sign in again. Their murals, routes and comments will be hidden.",
    confirm: "Suspend account",
  },
  errors: {
    cannot_report_self: "You can’t report your own account or content.",
  },
};
