import { useEffect, useState } from "react";
import { getLoadedPhotoUri, loadPhoto, type PhotoTier } from "@/lib/cache/photo-cache";
import { subscribeToResume } from "@/lib/network/subscribe-to-resume";
import { getServices } from "@/services/provider";

const DOCUMENT_SCHEME = "document:";

/** A photo URL for a file in `documentFiles`, such as a photo that waits in the outbox. */
export const getDocumentUrl = (path: string): string => DOCUMENT_SCHEME + path;

const getIsRemote = (url: string) => /^https?:/.test(url);

const getIsPlainFile = (url: string) => !getIsRemote(url) && !url.startsWith(DOCUMENT_SCHEME);

/** Returns a local URI for a server URL, a `getDocumentUrl` or any other local URI. */
export const resolvePhotoUri = async (url: string, tier: PhotoTier = "thumbnail") => {
  if (getIsPlainFile(url)) return url;
  if (getIsRemote(url)) return loadPhoto(url, tier);
  return (await getServices().documentFiles.getUri(url.slice(DOCUMENT_SCHEME.length))) ?? undefined;
};

/** `resolvePhotoUri` as a hook. Undefined until it loads; a failure is retried on each resume. */
export const usePhotoUri = (
  url: string | null | undefined,
  tier: PhotoTier = "thumbnail",
): string | undefined => {
  const [resolved, setResolved] = useState<{ url: string; uri: string | undefined }>();
  const isResolved = resolved !== undefined && resolved.url === url;

  useEffect(() => {
    if (!url || isResolved || getIsPlainFile(url)) return;
    let isCurrent = true;
    const loadUri = () =>
      resolvePhotoUri(url, tier).then(
        (uri) => isCurrent && setResolved({ url, uri }),
        // The caller keeps showing its placeholder.
        () => undefined,
      );
    void loadUri();
    const unsubscribe = subscribeToResume(loadUri);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [url, tier, isResolved]);

  if (!url) return undefined;
  if (getIsPlainFile(url)) return url;
  return isResolved ? resolved.uri : getLoadedPhotoUri(url);
};
