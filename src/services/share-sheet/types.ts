export type SharedLink = { title: string; url: string };

export type SharedTextFile = { name: string; mimeType: string; content: string };

export type ShareSheet = {
  shareLink: (link: SharedLink) => Promise<void>;
  shareFile: (file: SharedTextFile) => Promise<void>;
};
