// Recognizes what users paste instead of a stream, so that the error can name it.

import { LinnetError, type ErrorCode } from '../errors';
import { getMediaType } from './streamFormat';

/** Enough for the XML declaration and the comments that precede the root element of a web page. */
export const SIGNATURE_BYTE_COUNT = 512;

interface DocumentType {
  errorCode: ErrorCode;
  /** Long enough that audio, which can start at any byte, does not match by chance. */
  signature: RegExp;
  mediaType: RegExp;
}

/** XHTML and SVG are also XML, so XML is last. */
const DOCUMENT_TYPES: DocumentType[] = [
  {
    errorCode: 'station_not_audio',
    signature: /^(?=<).*<(?:!doctype html|html|head|body)\b/is,
    mediaType: /html/,
  },
  {
    errorCode: 'station_is_image',
    signature: /^(?:\x89PNG|\xFF\xD8\xFF|GIF8)/,
    mediaType: /^image\//,
  },
  { errorCode: 'station_is_json', signature: /^\[?\s*\{\s*"[^"]+"\s*:/, mediaType: /json$/ },
  { errorCode: 'station_is_xml', signature: /^<\??[a-z]{3,}[\s>]/i, mediaType: /xml$/ },
];

/** Returns the start of `body` with one character per byte, without a BOM and leading spaces. */
export function getSignature(body: Uint8Array): string {
  const start = String.fromCharCode(...body.subarray(0, SIGNATURE_BYTE_COUNT));
  return start.replace(/^(?:\xEF\xBB\xBF)?\s*/, '');
}

export function assertNoDocumentSignature(body: Uint8Array): void {
  const type = DOCUMENT_TYPES.find(({ signature }) => signature.test(getSignature(body)));
  if (type) throw new LinnetError(type.errorCode, 'the body is neither a playlist nor audio');
}

export function assertNoDocumentType(contentType: string | null): void {
  const receivedType = getMediaType(contentType);
  const type = DOCUMENT_TYPES.find(({ mediaType }) => mediaType.test(receivedType));
  if (type) throw new LinnetError(type.errorCode, `the content type is ${receivedType}`);
}
