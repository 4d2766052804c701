import {
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthOfDay,
  listMonthWeeks,
} from '@traction/core/history/calendar';
import type { Tier } from '@traction/core/tiers';
import { applyAlpha } from '../../theme';
import { BRAND_MARK } from '../../theme/brandMark';
import {
  TIER_EMBLEM_GRID_SIZE,
  TIER_EMBLEM_PATHS,
  TIER_EMBLEM_STROKE_WIDTH,
} from '../arena/tierEmblemPaths';
import type { Disc, Painter } from './painter';
import { STORY_CONTENT_WIDTH, STORY_MARGIN, STORY_WIDTH, type StoryArtwork } from './story';

type Artwork<Kind> = Extract<StoryArtwork, { kind: Kind }>;

export const ARTWORK_CENTER = { x: STORY_WIDTH / 2, y: 790 };

const BRAND_MARK_GRID_SIZE = 64;

export function drawBrandMark(painter: Painter, disc: Disc): void {
  const options = { ...disc, gridSize: BRAND_MARK_GRID_SIZE };
  painter.drawPath(BRAND_MARK.barPath, { ...options, color: painter.colors.text });
  painter.drawPath(BRAND_MARK.athletePath, { ...options, color: painter.colors.action });
}

function drawTierEmblem(painter: Painter, tier: Tier, disc: Disc): void {
  const { outline, detail } = TIER_EMBLEM_PATHS[tier];
  const color = painter.colors[tier];
  const options = { ...disc, gridSize: TIER_EMBLEM_GRID_SIZE };
  painter.drawPath(outline, { ...options, color: applyAlpha(color, 0.2) });
  painter.drawPath(outline + detail, {
    ...options,
    color,
    strokeWidth: TIER_EMBLEM_STROKE_WIDTH * 0.8,
  });
}

function drawLargeEmblem(painter: Painter, { tier }: Artwork<'emblem'>): void {
  if (!tier) return drawBrandMark(painter, { ...ARTWORK_CENTER, radius: 190 });
  for (const [index, radius] of [300, 420, 580, 780].entries()) {
    painter.drawPath(TIER_EMBLEM_PATHS[tier].outline, {
      ...ARTWORK_CENTER,
      radius,
      gridSize: TIER_EMBLEM_GRID_SIZE,
      color: applyAlpha(painter.colors[tier], 0.16 / (index + 1)),
      strokeWidth: 72 / radius,
    });
  }
  drawTierEmblem(painter, tier, { ...ARTWORK_CENTER, radius: 215 });
}

/** A podium: the first best in the middle and larger, the next two at its sides. */
function drawBests(painter: Painter, { bests }: Artwork<'bests'>): void {
  const columnWidth = STORY_CONTENT_WIDTH / 3;
  const columnOffsets = bests.length === 2 ? [-0.55, 0.55] : [0, -1.05, 1.05];
  for (const [index, { tier, value, label }] of bests.entries()) {
    const x = ARTWORK_CENTER.x + (columnOffsets[index] ?? 0) * columnWidth;
    const radius = index === 0 ? 150 : 105;
    const column = { x: x - columnWidth / 2, width: columnWidth };
    drawTierEmblem(painter, tier, { x, y: 860 - radius, radius });
    painter.drawText(value, {
      ...column,
      centerY: 915,
      fontSize: 52,
      color: painter.colors[tier],
      isHeavy: true,
    });
    painter.drawText(label, { ...column, centerY: 972, fontSize: 32, color: painter.colors.text });
  }
}

function drawBars(painter: Painter, { bars }: Artwork<'bars'>): void {
  const rowHeight = 100;
  const labelWidth = 620;
  const top = ARTWORK_CENTER.y - (bars.length * rowHeight) / 2;
  for (const [index, { label, value, fraction, color }] of bars.entries()) {
    const y = top + index * rowHeight;
    const line = { centerY: y + 24, fontSize: 38, color: painter.colors.text };
    painter.drawText(label, { ...line, x: STORY_MARGIN, width: labelWidth, align: 'Left' });
    painter.drawText(value, {
      ...line,
      x: STORY_MARGIN + labelWidth,
      width: STORY_CONTENT_WIDTH - labelWidth,
      align: 'Right',
      isHeavy: true,
    });
    const track = { x: STORY_MARGIN, y: y + 60, width: STORY_CONTENT_WIDTH, height: 14 };
    painter.drawBox(track, 7, applyAlpha(painter.colors.text, 0.08));
    painter.drawBox(
      { ...track, width: Math.max(track.height, track.width * fraction) },
      7,
      painter.colors[color],
    );
  }
}

function drawCalendar(painter: Painter, { month, trainedDays }: Artwork<'calendar'>): void {
  const { action, onAction, quiet, text } = painter.colors;
  const weeks = listMonthWeeks(month);
  const rowHeight = 510 / weeks.length;
  const radius = Math.min(44, rowHeight * 0.43);
  for (const [rowIndex, days] of weeks.entries()) {
    for (const [columnIndex, day] of days.entries()) {
      if (getMonthOfDay(day) !== month) continue;
      const x = ARTWORK_CENTER.x + (columnIndex - (DAYS_PER_WEEK - 1) / 2) * 118;
      const y = ARTWORK_CENTER.y + (rowIndex - (weeks.length - 1) / 2) * rowHeight;
      const dayOfMonth = getDayOfMonth(day);
      const isTrained = trainedDays.includes(dayOfMonth);
      painter.drawDisc({ x, y, radius }, isTrained ? action : applyAlpha(text, 0.06));
      painter.drawText(String(dayOfMonth), {
        x: x - radius,
        width: 2 * radius,
        centerY: y,
        fontSize: 32,
        color: isTrained ? onAction : quiet,
        isHeavy: isTrained,
      });
    }
  }
}

export function drawArtwork(painter: Painter, artwork: StoryArtwork): void {
  switch (artwork.kind) {
    case 'emblem':
      return drawLargeEmblem(painter, artwork);
    case 'bests':
      return drawBests(painter, artwork);
    case 'bars':
      return drawBars(painter, artwork);
    case 'calendar':
      return drawCalendar(painter, artwork);
  }
}
