export type DownloadErrorCode = 'transfer_interrupted' | 'local_copy_missing';
