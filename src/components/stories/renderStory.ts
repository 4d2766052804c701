import { ImageFormat, Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { Accent } from '@traction/core/profile';
import { applyAlpha, createTheme } from '../../theme';
import { ARTWORK_CENTER, drawArtwork, drawBrandMark } from './drawArtwork';
import { createPainter, type Painter } from './painter';
import {
  STORY_CONTENT_WIDTH,
  STORY_HEIGHT,
  STORY_MARGIN,
  STORY_WIDTH,
  type Story,
  type StoryFigure,
} from './story';

const FULL_LINE = { x: STORY_MARGIN, width: STORY_CONTENT_WIDTH };

function drawBackground(painter: Painter, color: string): void {
  painter.drawBox({ x: 0, y: 0, width: STORY_WIDTH, height: STORY_HEIGHT }, 0, painter.colors.page);
  painter.drawGlow({ x: 0, y: 0, radius: 1000 }, painter.colors.action, 0.2);
  painter.drawGlow({ ...ARTWORK_CENTER, radius: 860 }, color, 0.22);
}

function drawHeading(painter: Painter, story: Story): void {
  const { text, [story.color]: color } = painter.colors;
  drawBrandMark(painter, { x: 412, y: 226, radius: 34 });
  painter.drawText('Traction', {
    x: 466,
    width: 400,
    centerY: 226,
    fontSize: 56,
    color: text,
    align: 'Left',
    isHeavy: true,
    letterSpacing: -1,
  });
  painter.drawText(story.eyebrow.toUpperCase(), {
    ...FULL_LINE,
    centerY: 350,
    fontSize: 32,
    color,
    isHeavy: true,
    letterSpacing: 6,
  });
  painter.drawText(story.title, {
    ...FULL_LINE,
    centerY: 434,
    fontSize: 100,
    color: text,
    isHeavy: true,
    letterSpacing: -3,
  });
}

function drawProBadge(painter: Painter): void {
  const box = { x: 716, y: 204, width: 92, height: 44 };
  painter.drawBox(box, 12, painter.colors.action);
  painter.drawText('PRO', {
    ...box,
    centerY: 226,
    fontSize: 28,
    color: painter.colors.onAction,
    isHeavy: true,
  });
}

function drawFigureCard(painter: Painter, figures: StoryFigure[]): void {
  const { text, quiet } = painter.colors;
  const columnWidth = STORY_CONTENT_WIDTH / figures.length;
  painter.drawBox({ ...FULL_LINE, y: 1400, height: 176 }, 44, applyAlpha(text, 0.07));
  for (const [index, { value, label }] of figures.entries()) {
    const column = { x: STORY_MARGIN + index * columnWidth + 20, width: columnWidth - 40 };
    painter.drawText(value, { ...column, centerY: 1466, fontSize: 54, color: text, isHeavy: true });
    painter.drawText(label, { ...column, centerY: 1524, fontSize: 28, color: quiet });
  }
}

function drawStory(painter: Painter, story: Story): void {
  const { text, quiet, [story.color]: color } = painter.colors;
  drawBackground(painter, color);
  drawArtwork(painter, story.artwork);
  drawHeading(painter, story);
  painter.drawText(story.mainFigure.value, {
    ...FULL_LINE,
    centerY: 1180,
    fontSize: 240,
    color: text,
    isHeavy: true,
    letterSpacing: -8,
  });
  painter.drawText(story.mainFigure.label.toUpperCase(), {
    ...FULL_LINE,
    centerY: 1322,
    fontSize: 38,
    color,
    isHeavy: true,
    letterSpacing: 8,
  });
  drawFigureCard(painter, story.figures);
  painter.drawText(story.byline, {
    ...FULL_LINE,
    centerY: 1660,
    fontSize: 56,
    color: text,
    isHeavy: true,
  });
  painter.drawText(story.footnote, { ...FULL_LINE, centerY: 1722, fontSize: 32, color: quiet });
}

/** Returns the story as a base64 PNG. Stories are always dark, in the athlete's action color. */
export function renderStory(
  story: Story,
  { accent, isPro }: { accent: Accent; isPro: boolean },
  fontProvider: SkTypefaceFontProvider,
): string {
  const surface = Skia.Surface.Make(STORY_WIDTH, STORY_HEIGHT);
  if (!surface)
    throw new Error(`Cannot create a surface: width=${STORY_WIDTH} height=${STORY_HEIGHT}`);
  const painter = createPainter(
    surface.getCanvas(),
    fontProvider,
    createTheme('dark', accent).colors,
  );
  drawStory(painter, story);
  if (isPro) drawProBadge(painter);
  const image = surface.makeImageSnapshot();
  const base64Png = image.encodeToBase64(ImageFormat.PNG);
  image.dispose();
  surface.dispose();
  return base64Png;
}
