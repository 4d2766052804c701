import { build } from 'vite';
import { createPreviewConfig } from '../../dev/previewConfig';

export default async function buildPreview() {
  await build(createPreviewConfig());
}
