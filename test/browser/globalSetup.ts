export { buildPreview as setup } from '../../dev/previewServer/buildPreview';
