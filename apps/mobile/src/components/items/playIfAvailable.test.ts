import { playIfAvailable } from './playIfAvailable';

const ITEM = {
  itemType: 'track',
  itemId: 'tide',
  track: {
    sourceId: 'nas',
    alternateSourceIds: [],
    localCopyPath: null,
    cachedCopyPath: null,
    missing: false,
  },
};

/** A core whose server is stored as unreachable, but answers a probe. */
function createCoreWithReturnedServer() {
  const serverStatuses = new Map([['nas', 'unreachable']]);
  const availability = {
    isPremium: true,
    isConnected: true,
    serverStatuses,
    folderDisconnections: new Map(),
  };
  return {
    availability: { getState: () => availability },
    servers: { checkStatus: async (serverId) => serverStatuses.set(serverId, 'ok') },
  };
}

describe('a tap on a song whose server has returned', () => {
  it('plays it', async () => {
    const onPlay = jest.fn();

    await playIfAvailable(createCoreWithReturnedServer(), ITEM, onPlay);

    expect(onPlay).toHaveBeenCalledTimes(1);
  });

  it('is dropped when another song is tapped during the probe', async () => {
    const core = createCoreWithReturnedServer();
    const onPlay = jest.fn();

    await Promise.all([
      playIfAvailable(core, ITEM, onPlay),
      playIfAvailable(core, ITEM, jest.fn()),
    ]);

    expect(onPlay).not.toHaveBeenCalled();
  });
});
