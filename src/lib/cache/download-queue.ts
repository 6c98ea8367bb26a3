// Android opens five connections to a host. One stays free for API calls.
const MAX_CONCURRENT_DOWNLOADS = 4;

let activeCount = 0;
const waitingStarts: (() => void)[] = [];

/** Runs `download` when a slot is free. The newest goes first, because it is the one on screen. */
export const queueDownload = async <Result>(download: () => Promise<Result>): Promise<Result> => {
  if (activeCount < MAX_CONCURRENT_DOWNLOADS) activeCount += 1;
  else await new Promise<void>((resolve) => waitingStarts.push(resolve));
  try {
    return await download();
  } finally {
    const startNext = waitingStarts.pop();
    if (startNext) startNext();
    else activeCount -= 1;
  }
};
