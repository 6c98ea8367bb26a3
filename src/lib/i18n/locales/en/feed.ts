export const feed = {
  errorTitle: "Your feed didn’t load",
  newItems: "New posts",
  activity: {
    mural: "{{name}} added a mural",
    credit: "New work by {{name}}",
    route: "{{name}} made a route",
  },
  like_one: "Like {{title}}, {{count}} like",
  like_other: "Like {{title}}, {{count}} likes",
  comments_one: "{{count}} comment on {{title}}",
  comments_other: "{{count}} comments on {{title}}",
  save: "Save {{title}}",
  prompt: {
    title: "Follow artists to see their work",
    message: "Their new murals and routes will land here.",
    action: "Search",
  },
  quiet: {
    title: "Nothing new yet",
    message: "The people you follow haven’t posted anything so far.",
  },
  guestMessage: "Sign in, and their new murals and routes will land here.",
};
