export type SharedLink = { title: string; url: string };

export type SharedTextFile = { name: string; mimeType: string; content: string };

export type SharedRemoteFile = {
  url: string;
  headers: Record<string, string>;
  /** Where to store the download, relative to the cache directory. */
  cachePath: string;
  mimeType: string;
};

export type ShareSheet = {
  shareLink: (link: SharedLink) => Promise<void>;
  shareFile: (file: SharedTextFile) => Promise<void>;
  shareRemoteFile: (file: SharedRemoteFile) => Promise<void>;
};
