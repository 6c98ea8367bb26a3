export const profile = {
  errorTitle: "The profile didn’t load",
  share: "Share profile",
  followsYou: "Follows you",
  private: "Private",
  seenWorks: "Seen {{seen}} of {{total}}",
  exploreMap: "Explore the map",
  addRoute: "Build a route",
  findArtists: "Find artists",
  guest: {
    title: "Your wall starts here",
    message: "Sign in to add murals, build routes and keep what you like.",
  },
  invitation: {
    title: "Make it yours",
    message: "We picked a name and handle for you. Choose your own.",
  },
  stats: {
    murals_one: "Mural",
    murals_other: "Murals",
    followers_one: "Follower",
    followers_other: "Followers",
    following: "Following",
  },
  tabs: {
    murals: "Murals",
    routes: "Routes",
    map: "Map",
    seen: "Seen",
  },
  empty: {
    murals: {
      title: "No murals yet",
      own: "Photograph a wall you like and put it on the map.",
      other: "What {{name}} adds will appear here.",
    },
    routes: {
      title: "No routes yet",
      own: "Join a few murals into a walk that others can follow.",
      other: "The routes that {{name}} makes will appear here.",
    },
    seen: {
      title: "Nothing seen yet",
      own: "Mark the murals you visit. Only you can see this log.",
    },
  },
  locked: {
    title: "This profile is private",
    message: "Ask to follow {{name}} to see their murals and routes.",
    requestedTitle: "Request sent",
    requestedMessage: "You’ll see the murals and routes once {{name}} approves it.",
  },
  follow: {
    labels: {
      none: "Follow",
      pending: "Requested",
      accepted: "Following",
    },
    descriptions: {
      none: "Follow {{name}}",
      pending: "Requested to follow {{name}}",
      accepted: "Following {{name}}",
    },
    unfollowTitle: "Unfollow {{name}}?",
    unfollowMessage: "This profile is private, so you would have to ask again.",
  },
  followers: {
    title: "Followers",
    emptyTitle: "No followers to show",
    emptyMessage: "People who follow @{{handle}} appear here.",
  },
  following: {
    title: "Following",
    emptyTitle: "Nobody to show",
    emptyMessage: "People that @{{handle}} follows appear here.",
  },
  removeFollower: {
    label: "Remove follower",
    description: "Remove follower {{name}}",
    title: "Remove {{name}}?",
    message: "They stop following you and aren’t told.",
  },
  block: {
    label: "Block",
    title: "Block {{name}}?",
    message:
      "You stop following each other, and neither of you sees the other’s murals, routes or comments. They aren’t told.",
    done: "{{name}} is blocked",
    undoLabel: "Unblock",
    undoDescription: "Unblock {{name}}",
    undoMessage: "You will see each other’s murals, routes and comments again.",
    listTitle: "Blocked accounts",
    emptyTitle: "Nobody is blocked",
    emptyMessage: "You can block someone from the menu on their profile.",
  },
  favourites: {
    title: "Favourites",
    emptyTitle: "Nothing saved yet",
    emptyMurals: "Save a mural and it stays with you, even without a connection.",
    emptyRoutes: "Save a route and you can walk it without a connection.",
  },
  content: {
    title: "My content",
    edit: "Edit {{title}}",
    unsent_one: "{{count}} change waiting to send",
    unsent_other: "{{count}} changes waiting to send",
    states: {
      published: "Published",
      unpublished: "Waiting for photos",
      hidden: "Under review",
      gone: "Gone from the wall",
      incomplete: "Needs another stop",
    },
  },
  errors: {
    cannot_follow_self: "You can’t follow yourself.",
    cannot_block_self: "You can’t block yourself.",
  },
};
