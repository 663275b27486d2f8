import type { PlayerSystemEvent } from '@linnet/core/platform';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { tapButton, tapRow } from '../../dev/automation/phoneActions';
import {
  findSongsByTitle,
  openNowPlaying,
  playItems,
  playToEnd,
} from '../../dev/automation/playerActions';
import {
  openRadio,
  pickStationList,
  saveStations,
  submitStationForm,
} from '../../dev/automation/radioActions';
import { startDemoRadioServer, type DemoRadioServer } from '../../dev/demo/demoRadioServer';
import { openPhone } from './openPhone';

let server: DemoRadioServer;

beforeAll(async () => {
  server = await startDemoRadioServer();
});

afterAll(() => server.close());

async function openRadioScreen() {
  const { page } = await openPhone({ isPremium: true });
  await openRadio(page);
  return page;
}

function getPlayback(page: Page) {
  return page.evaluate(async () => {
    const { currentItem, status } = (await window.linnet.loadCore()).playback.store.getState();
    const isAudible = [...document.querySelectorAll('audio')].some(
      (audio) => !audio.paused && audio.played.length > 0,
    );
    return { itemType: currentItem?.itemType, status, isAudible };
  });
}

function sendRemoteEvent(page: Page, event: PlayerSystemEvent) {
  return page.evaluate(
    (sentEvent) => window.linnet.services.audioPlayer.sendEvent(sentEvent),
    event,
  );
}

describe('acceptance check 10: PLS import', () => {
  it('previews and saves the 2 of 3 entries that have a URL', async () => {
    const page = await openRadioScreen();
    const expectedRows = [
      expect.stringContaining('Harbor FM'),
      expect.stringContaining('Low Tide Radio'),
    ];
    await pickStationList(page, 'stations.pls', await (await fetch(server.stationListUrl)).text());
    await expect.poll(() => page.getByRole('checkbox').allTextContents()).toEqual(expectedRows);

    await tapButton(page, 'Add 2 stations');

    await expect
      .poll(() => page.getByRole('button', { name: '127.0.0.1' }).allTextContents())
      .toEqual(expectedRows);
  });
});

describe('a station with a password in its address', () => {
  it('plays', async () => {
    const page = await openRadioScreen();
    await saveStations(page, [server.membersStation]);

    await tapRow(page, server.membersStation.name);

    await expect.poll(() => getPlayback(page)).toMatchObject({ isAudible: true });
  });
});

describe('acceptance check 11: mixed queue', () => {
  const PLAYING_STATION = { itemType: 'station', status: 'playing', isAudible: true };

  async function playTrackIntoHlsStation() {
    const { page } = await openPhone({ isPremium: true, hasDemoMusic: true });
    await openRadio(page);
    await saveStations(page, [server.hlsStation]);
    await playItems(page, await findSongsByTitle(page, ['Blue Hour', 'Low Tide']));
    await tapButton(page, 'Options for Harbor FM');
    await tapButton(page, 'Play next');
    await playToEnd(page);
    await expect.poll(() => getPlayback(page)).toEqual(PLAYING_STATION);
    return page;
  }

  it('starts the station after the track, and shows LIVE', async () => {
    const page = await playTrackIntoHlsStation();

    const nowPlaying = await openNowPlaying(page);

    await expect.poll(() => nowPlaying.textContent()).toContain('LIVE');
  });

  it('pauses, resumes and skips the station from the lock screen', async () => {
    const page = await playTrackIntoHlsStation();

    await sendRemoteEvent(page, { type: 'remotePause' });
    await expect
      .poll(() => getPlayback(page))
      .toMatchObject({ status: 'paused', isAudible: false });

    await sendRemoteEvent(page, { type: 'remotePlay' });
    await expect.poll(() => getPlayback(page)).toEqual(PLAYING_STATION);

    await sendRemoteEvent(page, { type: 'remoteNext' });
    await expect.poll(() => getPlayback(page)).toEqual({ ...PLAYING_STATION, itemType: 'track' });
  });
});

describe('Add station', () => {
  it('adds an HTTP stream that plays with its song title', async () => {
    const page = await openRadioScreen();
    await tapButton(page, 'Add station');
    await submitStationForm(page, server.icyStation);

    await tapRow(page, 'Low Tide Radio');

    await expect.poll(() => getPlayback(page)).toMatchObject({ isAudible: true });
    await expect.poll(() => page.getByText('Ana Marlow - Low Tide').isVisible()).toBe(true);
  });

  it('keeps typed text when the user declines to discard it', async () => {
    const page = await openRadioScreen();
    await tapButton(page, 'Add station');
    await page.getByRole('textbox', { name: 'Name' }).fill('Night FM');

    await tapButton(page, 'Back');
    await tapButton(page, 'Keep editing');

    expect(await page.getByRole('textbox', { name: 'Name' }).inputValue()).toBe('Night FM');
  });
});

describe('the Radio screen', () => {
  it('deletes every station that a search finds, and no other', async () => {
    const page = await openRadioScreen();
    await saveStations(page, [
      server.hlsStation,
      server.icyStation,
      { name: 'Harbor Classics', url: server.stationListUrl },
    ]);
    await page.getByLabel('Search stations').fill('harbor');
    await page.getByText('2 stations').waitFor();
    await tapButton(page, 'Select');
    await tapButton(page, 'Select all');

    await tapButton(page, 'Delete');
    await tapButton(page.getByRole('dialog'), 'Delete');
    await tapButton(page, 'Clear search');

    await expect
      .poll(() => page.getByRole('button', { name: '127.0.0.1' }).allTextContents())
      .toEqual([expect.stringContaining('Low Tide Radio')]);
  });
});
