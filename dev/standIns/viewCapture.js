import { loadImage, saveLayers } from './capture/canvas';

export default {
  /** A browser cannot rasterise any element, so this draws the SVG inside the view. */
  captureView: async (viewRef, size) => {
    const view = viewRef.current;
    const svg = view.querySelector('svg').cloneNode(true);
    svg.setAttribute('width', view.clientWidth);
    svg.setAttribute('height', view.clientHeight);

    const markup = new XMLSerializer().serializeToString(svg);
    const image = await loadImage(
      `data:image/svg+xml,${encodeURIComponent(markup)}`,
    );
    return saveLayers([image], size, 'image/png');
  },
};
