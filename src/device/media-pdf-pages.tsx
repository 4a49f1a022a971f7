'use dom';

import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Registers the parser on this thread. A web view that loads from file:// cannot start a worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type TouchEvent } from 'react';

import { PdfPage } from './media-pdf-page';
import type { PdfPagesProps } from './media-types';

const PAGE_GAP_PIXELS = 12;

function getTouchDistance({ touches }: TouchEvent): number | null {
  const [first, second] = Array.from(touches);
  return first && second ? Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY) : null;
}

async function loadPages(base64: string, signal: AbortSignal): Promise<PDFPageProxy[]> {
  if (signal.aborted) throw signal.reason;
  const task = getDocument({ data: atob(base64), isEvalSupported: false, useWasm: false });
  signal.addEventListener('abort', () => void task.destroy());
  const document = await task.promise;
  return Promise.all(Array.from({ length: document.numPages }, (_, index) => document.getPage(index + 1)));
}

function usePages({ loadBase64, onError, onPageChange }: PdfPagesProps): PDFPageProxy[] {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const startLoading = useEffectEvent((signal: AbortSignal) =>
    loadBase64()
      .then((base64) => loadPages(base64, signal))
      .then((loadedPages) => {
        setPages(loadedPages);
        return onPageChange(1, loadedPages.length);
      })
      .catch(async (error: Error) => {
        if (!signal.aborted) await onError(error.name === 'PasswordException' ? 'password' : 'unreadable');
      }),
  );
  useEffect(() => {
    const controller = new AbortController();
    void startLoading(controller.signal);
    return () => controller.abort();
  }, []);
  return pages;
}

/** Shows a PDF from memory, so that no decrypted copy reaches the disk. */
export default function PdfPages(props: PdfPagesProps) {
  const { zoom, onPinch, onPageChange, onError } = props;
  const pages = usePages(props);
  const scroller = useRef<HTMLDivElement>(null);
  const shown = useRef({ zoom, pageNumber: 1, centreX: 0, centreY: 0 });
  const pinchDistance = useRef<number | null>(null);

  // Keeps the centre of the view in place while the zoom changes.
  useLayoutEffect(() => {
    const element = scroller.current;
    if (!element || shown.current.zoom === zoom) return;
    const { centreX, centreY } = shown.current;
    shown.current.zoom = zoom;
    element.scrollTo(
      (centreX || 0.5) * element.scrollWidth - element.clientWidth / 2,
      centreY * element.scrollHeight - element.clientHeight / 2,
    );
  }, [zoom]);

  function handleScroll(element: HTMLDivElement) {
    const { scrollLeft, scrollTop, scrollWidth, scrollHeight, clientWidth, clientHeight } = element;
    shown.current.centreX = (scrollLeft + clientWidth / 2) / scrollWidth;
    shown.current.centreY = (scrollTop + clientHeight / 2) / scrollHeight;
    // The reference line moves down the view, so that the first and the last page are both reached.
    const referenceY = scrollTop + (clientHeight * scrollTop) / Math.max(scrollHeight - clientHeight, 1);
    const canvases = Array.from(element.querySelectorAll('canvas'));
    const pageNumber = Math.max(canvases.filter((canvas) => canvas.offsetTop <= referenceY).length, 1);
    if (pageNumber === shown.current.pageNumber) return;
    shown.current.pageNumber = pageNumber;
    void onPageChange(pageNumber, pages.length);
  }

  function handleTouch(event: TouchEvent) {
    const distance = getTouchDistance(event);
    if (distance && pinchDistance.current) void onPinch(distance / pinchDistance.current);
    pinchDistance.current = distance;
  }

  return (
    <div
      ref={scroller}
      style={{ position: 'absolute', inset: 0, overflow: 'auto', touchAction: 'pan-x pan-y' }}
      onScroll={(event) => handleScroll(event.currentTarget)}
      onTouchMove={handleTouch}
      onTouchEnd={() => (pinchDistance.current = null)}
    >
      <div
        style={{
          display: 'grid',
          gap: PAGE_GAP_PIXELS,
          padding: PAGE_GAP_PIXELS,
          boxSizing: 'border-box',
          width: `${zoom * 100}%`,
        }}
      >
        {pages.map((page) => (
          <PdfPage
            key={page.pageNumber}
            page={page}
            zoom={zoom}
            scroller={scroller}
            onError={() => void onError('unreadable')}
          />
        ))}
      </div>
    </div>
  );
}
