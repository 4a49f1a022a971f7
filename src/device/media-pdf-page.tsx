import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

/** About 32 MB per page. iOS drops a web view whose canvases grow much larger. */
const MAX_CANVAS_PIXELS = 8_000_000;

interface PdfPageProps {
  page: PDFPageProxy;
  zoom: number;
  scroller: RefObject<HTMLElement | null>;
  onError(): void;
}

/** Part of the DOM component in media-pdf-pages.tsx. It holds pixels only while it is near the view. */
export function PdfPage({ page, zoom, scroller, onError }: PdfPageProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [isNearView, setIsNearView] = useState(false);
  const [text, setText] = useState('');
  const { width, height } = page.getViewport({ scale: 1 });
  // Drawing again at each step of a pinch would stall it.
  const renderZoom = Math.ceil(zoom);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setIsNearView(entries.at(-1)?.isIntersecting ?? false),
      {
        root: scroller.current,
        rootMargin: '100%',
      },
    );
    if (canvas.current) observer.observe(canvas.current);
    return () => observer.disconnect();
  }, [scroller]);

  useEffect(() => {
    const target = canvas.current;
    if (!target) return;
    if (!isNearView) {
      target.width = target.height = 0;
      return;
    }
    const sharpScale = (window.innerWidth * renderZoom * window.devicePixelRatio) / width;
    const viewport = page.getViewport({
      scale: Math.min(sharpScale, Math.sqrt(MAX_CANVAS_PIXELS / (width * height))),
    });
    // The visible canvas keeps its picture until the new one is complete.
    const buffer = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    const task = page.render({ canvas: buffer, viewport });
    task.promise
      .then(async () => {
        Object.assign(target, { width: buffer.width, height: buffer.height })
          .getContext('2d')
          ?.drawImage(buffer, 0, 0);
        const { items } = await page.getTextContent();
        setText(items.map((item) => ('str' in item ? item.str : '')).join(' '));
      })
      .catch((error: Error) => error.name === 'RenderingCancelledException' || reportError())
      .finally(() => (buffer.width = buffer.height = 0));
    return () => task.cancel();
  }, [page, isNearView, renderZoom, width, height]);

  // A PDF page is white paper in both themes.
  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={text}
      style={{ width: '100%', aspectRatio: width / height, background: 'white' }}
    />
  );
}
