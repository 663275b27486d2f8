import { concatBytes } from '../bytes/byteArrays';
import type { ByteSource } from '../bytes/ByteSource';
import { readOggPage, type OggPage } from './oggPages';

/** A packet's last page can be larger than the others, so a seek ends this far before its target. */
const SEEK_MARGIN_BYTES = 4096;
/** The segment sizes of a page. Its body is mostly a part of the packet that is being skipped. */
const PAGE_READ_AHEAD_BYTES = 255;

interface PacketPage extends OggPage {
  /** The offset in the packet of the first byte of the body. */
  packetOffset: number;
}

/** Its `size` is an upper bound, because only the last page shows where a packet ends. */
export interface OggPacketSource extends ByteSource {
  /** Resolves with null when the pages end before the packet does. */
  findLastPage: () => Promise<OggPage | null>;
}

function getPacketEnd(page: PacketPage): number {
  return page.packetOffset + page.firstPacketBytes;
}

/**
 * Gives random access to the packet that starts with `firstPage`. A muxer splits a long packet into
 * pages of one size, so a seek computes where a page starts, and verifies it by its page number.
 */
export function createOggPacketSource(file: ByteSource, firstPage: OggPage): OggPacketSource {
  const initialPage = { ...firstPage, packetOffset: 0 };
  /** The pages that a seek has ended on, from which a later one can start. */
  const knownPages: PacketPage[] = [];
  let hasUniformPages = true;

  /** Assumes that the pages in between have the size of `page`. */
  async function readLaterPage(page: PacketPage, pageCount: number): Promise<PacketPage | null> {
    if (page.endsFirstPacket) return null;
    const offset = page.offset + pageCount * (page.endOffset - page.offset);
    const laterPage = await readOggPage(file, offset, PAGE_READ_AHEAD_BYTES);
    if (!laterPage?.isContinued || laterPage.serialNumber !== page.serialNumber) return null;
    if (laterPage.pageNumber !== page.pageNumber + pageCount) return null;
    return { ...laterPage, packetOffset: page.packetOffset + pageCount * page.firstPacketBytes };
  }

  async function stepToward(page: PacketPage, offset: number): Promise<PacketPage | null> {
    const distance = offset - SEEK_MARGIN_BYTES - page.packetOffset;
    const pageCount = Math.floor(distance / page.firstPacketBytes);
    if (hasUniformPages && pageCount > 1 && Number.isFinite(pageCount)) {
      const laterPage = await readLaterPage(page, pageCount);
      if (laterPage) return laterPage;
      hasUniformPages = false;
    }
    return readLaterPage(page, 1);
  }

  function getNearestKnownPage(offset: number): PacketPage {
    return knownPages.reduce(
      (nearest, page) =>
        page.packetOffset <= offset && page.packetOffset > nearest.packetOffset ? page : nearest,
      initialPage,
    );
  }

  async function seekPage(offset: number): Promise<PacketPage | null> {
    let page: PacketPage | null = getNearestKnownPage(offset);
    while (page && offset >= getPacketEnd(page)) page = await stepToward(page, offset);
    if (page && !knownPages.includes(page)) knownPages.push(page);
    return page;
  }

  async function readBytes(offset: number, length: number): Promise<Uint8Array> {
    const end = offset + length;
    let page = await seekPage(offset);
    // Fetches the bytes of several pages with one request, instead of one page after the other.
    if (page && end > getPacketEnd(page))
      await file.readBytes(page.bodyOffset + offset - page.packetOffset, length);

    const parts: Uint8Array[] = [];
    while (page) {
      const partStart = Math.max(offset, page.packetOffset);
      const partLength = Math.min(end, getPacketEnd(page)) - partStart;
      parts.push(await file.readBytes(page.bodyOffset + partStart - page.packetOffset, partLength));
      page = end > getPacketEnd(page) ? await readLaterPage(page, 1) : null;
    }
    return concatBytes(parts);
  }

  async function findLastPage(): Promise<OggPage | null> {
    let page: PacketPage | null = getNearestKnownPage(Infinity);
    while (page && !page.endsFirstPacket) page = await readLaterPage(page, 1);
    return page;
  }

  return { size: file.size, readBytes, findLastPage };
}
