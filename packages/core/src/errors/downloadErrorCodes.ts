export type DownloadErrorCode = 'transfer_interrupted';
