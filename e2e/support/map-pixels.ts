import type { Page } from "@playwright/test";

const HIDE_MARKERS_STYLE = ".maplibregl-marker { display: none !important; }";

/** Counts the pixels of `hexColor` on the visible map, whose lines have no DOM element. */
export const countMapPixels = async (page: Page, hexColor: string): Promise<number> => {
  const map = page.locator(".maplibregl-canvas").filter({ visible: true }).last();
  const png = await map.screenshot({ style: HIDE_MARKERS_STYLE });

  return page.evaluate(
    async ({ base64, rgb }) => {
      const response = await fetch(`data:image/png;base64,${base64}`);
      const image = await createImageBitmap(await response.blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
      if (!context) throw new Error("OffscreenCanvas has no 2d context.");
      context.drawImage(image, 0, 0);
      const pixels = new DataView(
        context.getImageData(0, 0, image.width, image.height).data.buffer,
      );
      let pixelCount = 0;
      for (let offset = 0; offset < pixels.byteLength; offset += 4) {
        if (pixels.getUint32(offset) >>> 8 === rgb) pixelCount += 1;
      }
      return pixelCount;
    },
    { base64: png.toString("base64"), rgb: Number.parseInt(hexColor.slice(1), 16) },
  );
};
