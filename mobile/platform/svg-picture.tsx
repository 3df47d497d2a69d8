import type { ChartCard } from '@miradouro/domain/export/chart-card';
import { unescape } from 'html-escaper';
import { useImperativeHandle, useMemo, useRef, type ReactNode, type Ref } from 'react';
import { Svg, parse, type XmlAST } from 'react-native-svg';

export interface SvgPictureHandle {
  /** The picture as a PNG in base64, at the resolution of the screen or better. */
  toPng: () => Promise<string>;
}

export interface SvgPictureProps {
  card: ChartCard;
  ref: Ref<SvgPictureHandle>;
}

// react-native-svg's parser leaves entities as they are, and would draw "R&amp;D".
function decodeText(node: XmlAST): XmlAST {
  const children = node.children.map((child) =>
    typeof child === 'string' ? unescape(child) : decodeText(child),
  );
  return { ...node, children };
}

/** Fills its parent with the picture. */
export function SvgPicture({ card, ref }: SvgPictureProps): ReactNode {
  const view = useRef<Svg>(null);
  const tree = useMemo(() => parse(card.svg, decodeText), [card]);
  useImperativeHandle(ref, () => ({
    toPng: () => new Promise((resolve) => view.current?.toDataURL(resolve)),
  }));
  return (
    <Svg ref={view} width="100%" height="100%" viewBox={`0 0 ${card.width} ${card.height}`}>
      {tree?.children}
    </Svg>
  );
}
