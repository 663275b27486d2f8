interface PolicySection {
  title: string;
  paragraphs: string[];
}

/** `docs/privacy-policy.md` has the same text for the stores, and a test compares the two. */
export const PRIVACY_POLICY: PolicySection[] = [
  {
    title: 'In short',
    paragraphs: [
      'Linnet collects no data about you. It has no account, no ads, no analytics and no server of its own.',
    ],
  },
  {
    title: 'What stays on your phone',
    paragraphs: [
      'Your library, playlists, listening history, searches, stations, downloads and settings are stored on your phone. Passwords are kept in its keychain.',
      'Linnet reads only the files and folders that you choose. It does not use your location, contacts, photos or microphone.',
    ],
  },
  {
    title: 'What Linnet connects to',
    paragraphs: [
      'Linnet connects to the servers and stations that you add, and to the addresses that they send it to. They see your IP address, the sign-in that you gave for them, and what you play from them. An address that starts with http:// is not encrypted.',
      'Linnet asks the App Store or Google Play for the price of Premium and whether you own it. The store handles the payment under its own privacy policy, and Linnet never sees your payment details.',
    ],
  },
  {
    title: 'What you choose to share',
    paragraphs: [
      'A backup, an exported playlist or the problem log leaves your phone only when you save or share it. These can name your songs, servers and stations, but hold no saved password.',
      'If your phone backs up to iCloud or Google, that backup can include your library. If you let your phone share crash reports with developers, Apple or Google passes them on.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      'Removing a server or a station deletes its password. Deleting Linnet deletes everything else that it stored, and leaves your own folders and servers as they are. An iPhone can keep passwords after an app is deleted, so remove your servers and stations first.',
    ],
  },
  {
    title: 'Questions and changes',
    paragraphs: [
      'Write to the support contact on Linnet’s store page. A change to this policy comes with an update of the app, and is named in its release notes.',
    ],
  },
];
