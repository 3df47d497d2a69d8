import { useImperativeHandle, type ReactNode } from 'react';
import type { SvgPictureProps } from './svg-picture';

const PIXEL_RATIO = 2;

/** Fills its parent with the picture. */
export function SvgPicture({ card, ref }: SvgPictureProps): ReactNode {
  const src = `data:image/svg+xml,${encodeURIComponent(card.svg)}`;
  useImperativeHandle(ref, () => ({
    toPng: async () => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      const [width, height] = [card.width * PIXEL_RATIO, card.height * PIXEL_RATIO];
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
      return canvas.toDataURL().replace('data:image/png;base64,', '');
    },
  }));
  return <img src={src} alt="" width="100%" />;
}
