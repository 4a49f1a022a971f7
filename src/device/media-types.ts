import type { ComponentType, Ref } from 'react';

/** An unencrypted temporary copy. Whoever receives it calls `deleteTemporaryFile`. */
export interface TemporaryFile {
  uri: string;
  /** Missing for a photo that was just taken. */
  name?: string;
}

export interface ImageEncoding {
  format: 'jpeg' | 'png';
  /** A larger image is scaled down. */
  maxEdgePixels: number;
}

/** `blocked` can be changed only in the system settings. */
export type CameraPermission = 'granted' | 'requestable' | 'blocked';

export interface CameraHandle {
  takePhoto(): Promise<TemporaryFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isFlashOn: boolean;
  onReady(): void;
  onError(): void;
}

/** The phone shows the document in a web view, so props are plain values and callbacks are asynchronous. */
export interface PdfPagesProps {
  /** 1 fits a page to the width. */
  zoom: number;
  loadBase64(): Promise<string>;
  onPinch(scale: number): Promise<void>;
  onPageChange(pageNumber: number, pageCount: number): Promise<void>;
  onError(reason: 'password' | 'unreadable'): Promise<void>;
}

export interface MediaService {
  /** Both pickers resolve to an empty list when the user cancels. */
  pickPhotos(maxCount: number): Promise<TemporaryFile[]>;
  pickDocuments(mimeTypes: string[]): Promise<TemporaryFile[]>;
  getTemporaryFileSize(uri: string): Promise<number>;
  readTemporaryFile(uri: string): Promise<Uint8Array>;
  deleteTemporaryFile(uri: string): void;
  /** Encodes the pixels anew: the result is upright and has no metadata. `uri` can be a data URI. */
  encodeImage(uri: string, encoding: ImageEncoding): Promise<Uint8Array>;
  getCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<CameraPermission>;
  CameraPreview: ComponentType<CameraPreviewProps>;
  PdfPages: ComponentType<PdfPagesProps>;
}
