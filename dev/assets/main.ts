// Regenerates the launcher icons, launch images and sounds. The output is committed.
import { writeAndroidIcons } from './androidIcons';
import { writeIosImages, writeStoreImages } from './images';
import { writeSounds } from './sounds';

await writeAndroidIcons();
await writeIosImages();
await writeStoreImages();
await writeSounds();
