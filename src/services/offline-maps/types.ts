export type MapPack = {
  name: string;
  styleUrl: string;
  bounds: [west: number, south: number, east: number, north: number];
};

/** Stores the basemap of an area for use without a connection. */
export type OfflineMaps = {
  /** Downloads a pack, or resumes the one with the same name, and resolves when it is complete. */
  download: (pack: MapPack) => Promise<void>;
  list: () => Promise<{ name: string; byteCount: number; isComplete: boolean }[]>;
  remove: (name: string) => Promise<void>;
};
