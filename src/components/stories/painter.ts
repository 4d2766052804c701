import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TileMode,
  type SkCanvas,
  type SkPaint,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { applyAlpha, fonts, type Theme } from '../../theme';

const MIN_TEXT_SCALE = 0.45;
const UNBOUNDED_WIDTH = 100_000;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Disc {
  x: number;
  y: number;
  radius: number;
}

interface TextOptions {
  x: number;
  centerY: number;
  width: number;
  fontSize: number;
  color: string;
  align?: 'Left' | 'Center' | 'Right';
  isHeavy?: boolean;
  letterSpacing?: number;
}

interface PathOptions extends Disc {
  /** The side of the square that the path data is drawn on. */
  gridSize: number;
  color: string;
  /** In grid units. Without it, the path is filled. */
  strokeWidth?: number;
}

/** The drawing operations that stories use, over a Skia canvas. */
export interface Painter {
  colors: Theme['colors'];
  /** Draws one line, shrunk to fit `width` and then ellipsized. */
  drawText(text: string, options: TextOptions): void;
  drawPath(pathData: string, options: PathOptions): void;
  drawBox(box: Box, cornerRadius: number, color: string): void;
  drawDisc(disc: Disc, color: string): void;
  drawGlow(disc: Disc, color: string, alpha: number): void;
}

function createPaint(color: string, strokeWidth?: number): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  return paint;
}

export function createPainter(
  canvas: SkCanvas,
  fontProvider: SkTypefaceFontProvider,
  colors: Theme['colors'],
): Painter {
  // A paragraph, unlike plain text, shapes every script and falls back to the system's fonts.
  function layOutText(text: string, options: TextOptions): SkParagraph {
    const { width, fontSize, color, align = 'Center', isHeavy, letterSpacing = 0 } = options;
    const fontFamilies = [isHeavy ? fonts.heavy : fonts.semibold];
    const paragraph = Skia.ParagraphBuilder.Make(
      { textAlign: TextAlign[align], maxLines: 1, ellipsis: '…' },
      fontProvider,
    )
      .pushStyle({ color: Skia.Color(color), fontFamilies, fontSize, letterSpacing })
      .addText(text)
      .build();
    paragraph.layout(width);
    return paragraph;
  }

  return {
    colors,
    drawText(text, options) {
      const naturalWidth = layOutText(text, {
        ...options,
        width: UNBOUNDED_WIDTH,
      }).getLongestLine();
      const scale = Math.max(MIN_TEXT_SCALE, Math.min(1, (0.98 * options.width) / naturalWidth));
      const paragraph = layOutText(text, {
        ...options,
        fontSize: options.fontSize * scale,
        letterSpacing: (options.letterSpacing ?? 0) * scale,
      });
      paragraph.paint(canvas, options.x, options.centerY - paragraph.getHeight() / 2);
    },
    drawPath(pathData, { x, y, radius, gridSize, color, strokeWidth }) {
      const path = Skia.Path.MakeFromSVGString(pathData);
      if (!path) throw new Error(`Invalid SVG path: pathData=${pathData}`);
      const scale = (2 * radius) / gridSize;
      canvas.save();
      canvas.translate(x - radius, y - radius);
      canvas.scale(scale, scale);
      canvas.drawPath(path, createPaint(color, strokeWidth));
      canvas.restore();
    },
    drawBox(box, cornerRadius, color) {
      canvas.drawRRect(Skia.RRectXY(box, cornerRadius, cornerRadius), createPaint(color));
    },
    drawDisc: ({ x, y, radius }, color) => canvas.drawCircle(x, y, radius, createPaint(color)),
    drawGlow({ x, y, radius }, color, alpha) {
      const stops = [alpha, alpha / 3, 0].map(stopAlpha =>
        Skia.Color(applyAlpha(color, stopAlpha)),
      );
      const paint = Skia.Paint();
      paint.setShader(
        Skia.Shader.MakeRadialGradient({ x, y }, radius, stops, null, TileMode.Clamp),
      );
      canvas.drawCircle(x, y, radius, paint);
    },
  };
}
