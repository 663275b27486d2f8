import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { fakeDisk } from './blobUtil.fake';
import { installNativeModule } from './nativeBridge';

installNativeModule('ImageResizer', {
  async createResizedImage(uri, width, height) {
    const path = join(fakeDisk.cachePath, `${crypto.randomUUID()}.JPEG`);
    await sharp(fileURLToPath(uri)).resize(width, height, { fit: 'inside' }).jpeg().toFile(path);
    return { path };
  },
});
