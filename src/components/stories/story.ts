import type { Tier } from '@traction/core/tiers';
import type { ColorName } from '../../theme';

export const STORY_WIDTH = 1080;
export const STORY_HEIGHT = 1920;
export const STORY_MARGIN = 90;
export const STORY_CONTENT_WIDTH = STORY_WIDTH - 2 * STORY_MARGIN;

export interface StoryFigure {
  value: string;
  label: string;
}

export type StoryArtwork =
  | { kind: 'emblem'; tier: Tier | null }
  | { kind: 'bests'; bests: (StoryFigure & { tier: Tier })[] }
  | { kind: 'bars'; bars: (StoryFigure & { fraction: number; color: ColorName })[] }
  | { kind: 'calendar'; month: string; trainedDays: number[] };

/** The content of a story image, already translated. */
export interface Story {
  color: ColorName;
  eyebrow: string;
  title: string;
  artwork: StoryArtwork;
  mainFigure: StoryFigure;
  figures: StoryFigure[];
  byline: string;
  footnote: string;
}

/** The story as one sentence, for screen readers. */
export function describeStory({ eyebrow, title, mainFigure, figures, byline }: Story): string {
  const figureTexts = [mainFigure, ...figures].map(({ value, label }) => `${value} ${label}`);
  return [eyebrow, title, ...figureTexts, byline].join(', ');
}
