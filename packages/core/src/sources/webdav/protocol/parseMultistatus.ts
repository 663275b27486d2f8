import { TextDecoder } from '@exodus/bytes/encoding.js';
import { SaxesParser } from 'saxes';
import { LinnetError } from '../../../errors';
import type { WebDavProperties, WebDavResource } from '../../../platform';
import { yieldToEventLoop } from '../../../scheduling';

/** The bytes parsed per turn of the event loop: about 75 resources. */
const CHUNK_BYTES = 32_000;
const SUCCESS_STATUS_LINE = /\s2\d\d\b/;
const NOT_FOUND_STATUS_LINE = /\s404\b/;
const DEFAULT_PROPERTIES: WebDavProperties = {
  isCollection: false,
  contentLength: null,
  modifiedAt: null,
};

function parseContentLength(text: string): number | null {
  const length = Number.parseInt(text, 10);
  return Number.isSafeInteger(length) && length >= 0 ? length : null;
}

function parseHttpDate(text: string): string | null {
  const timeMs = Date.parse(text.trim());
  return Number.isNaN(timeMs) ? null : new Date(timeMs).toISOString();
}

/**
 * Elements are matched by local name and parent. Servers bind several prefixes to `DAV:`, some use
 * a prefix without binding it, and resolving namespaces is slow without a JIT.
 */
function createParser(onResource: (resource: WebDavResource) => void): SaxesParser {
  const parser = new SaxesParser({ position: false });
  const openNames: string[] = [];
  let text = '';
  let resource: WebDavResource = { href: '', properties: null };
  let resourceStatus = '';
  let propstatValues: Partial<WebDavProperties> = {};
  let propstatStatus = '';

  function readProperty(name: string | undefined): void {
    if (name === 'getcontentlength') propstatValues.contentLength = parseContentLength(text);
    else if (name === 'getlastmodified') propstatValues.modifiedAt = parseHttpDate(text);
  }

  function finishPropstat(): void {
    if (SUCCESS_STATUS_LINE.test(propstatStatus))
      resource.properties = { ...(resource.properties ?? DEFAULT_PROPERTIES), ...propstatValues };
    propstatValues = {};
    propstatStatus = '';
  }

  function readResponseChild(name: string | undefined): void {
    if (name === 'href') resource.href = text.trim();
    else if (name === 'status') resourceStatus = text;
    else if (name === 'propstat') finishPropstat();
  }

  function finishResponse(): void {
    if (resource.href === '') parser.fail('response has no href');
    if (!NOT_FOUND_STATUS_LINE.test(resourceStatus)) onResource(resource);
    resource = { href: '', properties: null };
    resourceStatus = '';
  }

  parser.on('error', (cause) => {
    throw new LinnetError('listing_invalid', 'body is not a complete multistatus', { cause });
  });
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    if (openNames.length === 0 && name !== 'multistatus') parser.fail('root is not multistatus');
    openNames.push(name);
    text = '';
  });
  parser.on('text', (content) => (text += content));
  parser.on('cdata', (content) => (text += content));
  parser.on('closetag', () => {
    const name = openNames.pop();
    const parentName = openNames[openNames.length - 1];
    if (parentName === 'prop') readProperty(name);
    else if (parentName === 'response') readResponseChild(name);
    else if (parentName === 'propstat' && name === 'status') propstatStatus = text;
    else if (parentName === 'resourcetype' && name === 'collection')
      propstatValues.isCollection = true;
    else if (parentName === 'multistatus' && name === 'response') finishResponse();
  });
  return parser;
}

/** Rejects with `listing_invalid` unless `body` is a complete multistatus document. */
export async function parseMultistatus(body: Uint8Array): Promise<WebDavResource[]> {
  const decoder = new TextDecoder();
  const resources: WebDavResource[] = [];
  const parser = createParser((resource) => resources.push(resource));
  for (let start = 0; start < body.length; start += CHUNK_BYTES) {
    if (start > 0) await yieldToEventLoop();
    const xml = decoder.decode(body.subarray(start, start + CHUNK_BYTES), { stream: true });
    // PHP servers can print a blank line before the XML declaration.
    parser.write(start === 0 ? xml.trimStart() : xml);
  }
  parser.close();

  return resources;
}
